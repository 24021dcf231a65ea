import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { join } from 'node:path';
import { App } from '../../src/App';
import { screens } from '../../src/navigation/routes';
import { nav, navigationRef } from '../../src/navigation/useNav';
import { device } from '../../src/platform/device';
import { useFeedback } from '../../src/store/feedback';
import { forgetAccount } from '../../src/store/session';
import { remember } from '../../src/sync/account/remembered';
import { launchDemo, planTour } from '../support/tour';

let demo;
afterAll(() => demo.stop());

const patience = { timeout: 60_000 };
const settled = () => waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0), patience);

async function walkTheEditor() {
  for (const step of ['Customer', 'Unit', 'Checks', 'Readings', 'F-Gas', 'Photos', 'Sign', 'Finish', 'Customer']) {
    const name = new RegExp(`^${step}(,|$)`);
    await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
  await act(async () => fireEvent.changeText(screen.getByLabelText('Phone'), '0113 496 0999'));
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0113 496 0999');
}

test('every screen mounts over the sample company, with the phone adapters', async () => {
  demo = await launchDemo(join(__dirname, '../../..'));
  jest.replaceProperty(require('../../src/platform/address'), 'serverUrl', demo.url);
  const { session, seat, params } = await planTour(demo, device);
  await remember(device.secrets, () => ({ session: { serverUrl: demo.url, token: session.token, seat } }));
  const faults = [];
  useFeedback.subscribe(({ toast }) => toast?.tone === 'danger' && faults.push(toast.message));

  render(<App />);
  await screen.findByText('Hello, Sample', {}, patience);
  for (const route of Object.keys(screens)) {
    await act(async () => nav.go(route, params[route]));
    await settled();
    expect(navigationRef.getCurrentRoute().name).toBe(route);
    if (route === 'Editor') await walkTheEditor();
    const failed = screen.queryAllByText(/Something went wrong|Couldn't load|isn't here/);
    faults.push(...failed.map(({ props }) => `${route}: ${props.children}`));
    await act(async () => nav.back());
  }
  expect(faults).toEqual([]);

  await act(forgetAccount);
  await settled();
  await screen.findByRole('button', { name: 'Sign in on this computer' }, patience);
});
