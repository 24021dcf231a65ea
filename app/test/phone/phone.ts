/** What a phone and its owner do to the app, and what must hold of whatever is on its screen. */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native/pure';
import { AppState, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const { frame, insets } = initialWindowMetrics;
export const patience = { timeout: 60_000 };

const hosts = (root, wanted) => root.findAll((node) => typeof node.type === 'string' && wanted(node));
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

export const modals = () => hosts(screen.UNSAFE_root, ({ type }) => type === 'Modal');

export async function settled() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ 'aria-label': 'Loading' })).toHaveLength(0), patience);
}

export const labelled = async (label) => (await screen.findAllByLabelText(label, {}, patience)).at(-1);

export async function tap(label) {
  const target = await labelled(label);
  await act(async () => fireEvent.press(target));
}

export async function type(label, text) {
  const field = await labelled(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Android's Back goes to the top modal if there is one. An iPhone has only the button. */
export async function goBack(button = 'Back') {
  if (Platform.OS === 'ios') return tap(button);
  const modal = modals().at(-1);
  await act(async () => void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

export async function leaveFor(minutes) {
  const become = (state) => act(async () => AppState.listeners.forEach((listener) => listener(state)));
  await become('background');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  await become('active');
  now.mockRestore();
}

/** The page or sheet that holds the element, as the view that makes room for the keyboard. */
function pageOf(element) {
  return element.props.behavior === 'padding' ? hosts(element, () => true)[0] : pageOf(element.parent);
}

function paddingAround(element, side, page) {
  const own = typeof element.type === 'string' && styleOf(element)[side];
  return (own || 0) + (element === page ? 0 : paddingAround(element.parent, side, page));
}

/** The page's title is clear of the status bar, and its last button of the home bar and then of the keyboard. */
export async function expectClear(title, button) {
  await labelled(button);
  const top = within(modals().at(-1) ?? screen.UNSAFE_root);
  const [heading] = top.getAllByRole('heading', { name: title });
  const page = pageOf(heading);
  const last = within(page).getAllByLabelText(button).at(-1).parent.parent;
  const gap = () => paddingAround(last, 'paddingBottom', page);
  expect(paddingAround(heading, 'paddingTop', page)).toBeGreaterThanOrEqual(insets.top);
  const resting = gap();
  expect(resting).toBeGreaterThanOrEqual(insets.bottom);

  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  await act(async () => page.props.onLayout({ persist() {}, nativeEvent: { layout: frame } }));
  const endCoordinates = { screenY: frame.height - 300, height: 300 };
  await act(async () => DeviceEventEmitter.emit(`keyboard${when}Show`, { endCoordinates }));
  expect(gap()).toBe(resting - insets.bottom + 300);
  await act(async () => DeviceEventEmitter.emit(`keyboard${when}Hide`, {}));
  expect(gap()).toBe(resting);
}

const WEB_STYLES = /^(contain|fieldSizing|whiteSpace|wordBreak|overflow[XY]|transition.*)$/;
const WEB_VALUES = /^(block|inline.*|grid|fixed|sticky|calc\(.*|[\d.]+(px|r?em|v[hw]))$/;

/** What a browser forgives and a phone does not. */
export function nativeFaults() {
  return hosts(screen.UNSAFE_root, () => true).flatMap((node) => {
    const { inputMode, enterKeyHint } = node.props;
    const bare = /Text|SVG/.test(node.type) ? [] : textsOf(node);
    const styles = Object.entries(styleOf(node)).filter(
      ([name, value]) => WEB_STYLES.test(name) || WEB_VALUES.test(value),
    );
    const stuck = ['numeric', 'decimal', 'tel'].includes(inputMode) && !enterKeyHint;
    return [
      ...bare.map((text) => `"${text}" is outside a Text`),
      ...styles.map((style) => `${style.join(': ')} is for browsers`),
      ...(stuck ? [`${node.props['aria-label']} has a number pad with no way on`] : []),
    ];
  });
}

function textsOf({ children }) {
  return children.flatMap((child) => {
    if (typeof child === 'string') return [child];
    return typeof child.type === 'string' ? [] : textsOf(child);
  });
}
