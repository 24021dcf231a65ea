import { chromiumPath } from '../../scripts/tools';

export const launchOptions = {
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic', '--lang=en-GB', '--use-fake-device-for-media-stream'],
};

export const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };
