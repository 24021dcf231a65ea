import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { calendarAllowed } from '../../src/platform/calendar';
import CalendarScreen from '../../src/screens/reminders/CalendarScreen';
import { useOpenClient } from '../../src/store/client';

jest.mock('../../src/components/Screen', () => ({ Screen: ({ children }) => children }));
jest.mock('../../src/platform/calendar', () => ({
  hasDeviceCalendars: true,
  calendarAllowed: jest.fn(async () => false),
  writableCalendars: async () => [{ id: 'work', title: 'Work', account: 'iCloud' }],
}));

const press = (element) => act(async () => fireEvent.press(element));

test('the toggle stays off while access is refused, and offers the calendars once it is given', async () => {
  const setSetting = jest.fn(async () => undefined);
  const records = { setting: async () => null, setSetting, subscribe: () => () => undefined };
  useOpenClient.setState({ client: { records, clock: { now: () => new Date(), subscribe: () => () => undefined } } });
  render(<CalendarScreen />);
  const patience = { timeout: 30_000 };

  await press(await screen.findByRole('switch', { checked: false }, patience));
  await screen.findByRole('button', { name: 'Open settings' }, patience);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(setSetting).not.toHaveBeenCalled();

  calendarAllowed.mockResolvedValue(true);
  await press(await screen.findByRole('switch', { busy: false }, patience));
  await press(await screen.findByRole('checkbox', { name: 'Work' }, patience));
  expect(screen.getByRole('switch')).toBeChecked();
  expect(setSetting).toHaveBeenCalledWith('reminders.calendar', { calendarId: 'work', tidy: true });
});
