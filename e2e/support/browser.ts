import { chromiumPath, headlessShellPath } from '../../scripts/tools';

export const launchOptions = {
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic', '--lang=en-GB', '--use-fake-device-for-media-stream'],
};

/** The same engine with no browser window around it, which costs far less. It cannot grant a camera or a microphone. */
export const lightLaunchOptions = { ...launchOptions, executablePath: headlessShellPath() ?? chromiumPath() };

/** For `test.use`. */
export const withMicrophone = { launchOptions };

export const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/London' };

/** An office computer's window. */
export const wide = { viewport: { width: 1280, height: 800 } };
