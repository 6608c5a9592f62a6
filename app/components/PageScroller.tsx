import { useRef, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { space } from '~/theme';

/** Scrolls a screen or a sheet, and keeps the field being typed in above the keyboard. */
export function PageScroller(props: ScrollViewProps) {
  const content = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);
  const scroller = useRef<ScrollView>(null);

  // Android and browsers do this themselves when the view shrinks.
  const revealing: ScrollViewProps = {
    innerViewRef: content,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const y = top + height + space.lg - layout.height;
          if (y > offset.current) scroller.current?.scrollTo({ y });
        },
      );
    },
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'ios' && revealing)}
      {...props}
    />
  );
}
