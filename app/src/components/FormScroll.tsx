import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Room for the hint or error beneath a field. */
const FOOTROOM = 48;

/** A scroll view that keeps the field being typed in above the keyboard, as a browser does unasked. */
export function FormScroll({ ref, onScroll, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const inView = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function reveal(): void {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      // A box taller than the room shows its first line.
      const y = Math.min(top, top + height + FOOTROOM - inView.current.height);
      if (y > inView.current.top) scroller.current?.scrollTo({ y });
    });
  }

  const following: ScrollViewProps = {
    innerViewRef: content as RefObject<View>,
    onFocus(event) {
      // Focus also bubbles out of a sheet, to the screen that opened it.
      event.stopPropagation();
      focused.current = event.target as unknown as View;
      reveal();
    },
    onBlur({ target }) {
      if (focused.current === (target as unknown)) focused.current = null;
    },
    onLayout({ nativeEvent }) {
      inView.current.height = nativeEvent.layout.height;
      reveal();
    },
    onScroll(event) {
      inView.current.top = event.nativeEvent.contentOffset.y;
      onScroll?.(event);
    },
  };
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      {...(Platform.OS !== 'web' && following)}
      {...props}
    />
  );
}
