import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useEditor } from '../context';

/** Rows drawn beyond each edge of the window. It also moves by no fewer than half as many. */
const SPARE = 3;

interface Props {
  count: number;
  rowHeight: number;
  draw(index: number): ReactElement;
}

/** Draws only the rows on or near the screen. A `FlatList` cannot, inside the step's own scroll view. */
export function NearRows({ count, rowHeight, draw }: Props): ReactElement {
  const { focus } = useEditor();
  const { height } = useWindowDimensions();
  const holder = useRef<View>(null);
  const [above, setAbove] = useState(0);
  const room = Math.min(count, Math.ceil(height / rowHeight) + 2 * SPARE);
  const isWhole = room === count;

  useEffect(() => {
    if (isWhole) return;
    const measure = (): void =>
      holder.current?.measureInWindow((_left, top) => {
        const passed = Math.round(-top / rowHeight);
        startTransition(() => setAbove((last) => (Math.abs(passed - last) * 2 < SPARE ? last : passed)));
      });
    measure();
    return focus.onScroll(measure);
  }, [focus, isWhole, rowHeight, count]);

  const first = Math.max(0, Math.min(above - SPARE, count - room));
  return (
    <View ref={holder} collapsable={false} style={{ height: count * rowHeight, paddingTop: first * rowHeight }}>
      {Array.from({ length: room }, (_, index) => draw(first + index))}
    </View>
  );
}
