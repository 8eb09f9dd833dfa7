import { type ReactNode, useImperativeHandle, useRef } from "react";
import { ScrollView, View } from "react-native";
import type { CodeScrollerProps } from "@/features/code/scroller";

const SCROLLING = {
  keyboardShouldPersistTaps: "always",
  nestedScrollEnabled: true,
  scrollEventThrottle: 16,
} as const;

/** A native scroll view moves one way only, so there is one inside another. */
export function CodeScroller({
  viewport,
  gutter,
  gutterWidth,
  width,
  height,
  children,
}: CodeScrollerProps): ReactNode {
  const { store } = viewport;
  const vertical = useRef<ScrollView>(null);
  const horizontal = useRef<ScrollView>(null);

  useImperativeHandle(viewport.scroller, () => ({
    scrollTo(x, y) {
      vertical.current?.scrollTo({ y, animated: false });
      horizontal.current?.scrollTo({ x, animated: false });
    },
  }));

  return (
    <ScrollView
      ref={vertical}
      {...SCROLLING}
      className="bg-gray-1 flex-1"
      contentContainerStyle={{ flexDirection: "row", flexGrow: 1, minHeight: height }}
      onScroll={({ nativeEvent }) => store.setState({ y: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => store.setState({ height: nativeEvent.layout.height })}
    >
      <View style={{ width: gutterWidth }}>{gutter}</View>
      <ScrollView
        ref={horizontal}
        {...SCROLLING}
        horizontal
        className="flex-1"
        contentContainerStyle={{ flexGrow: 1, minWidth: width }}
        onScroll={({ nativeEvent }) => store.setState({ x: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => store.setState({ width: nativeEvent.layout.width })}
      >
        {children}
      </ScrollView>
    </ScrollView>
  );
}
