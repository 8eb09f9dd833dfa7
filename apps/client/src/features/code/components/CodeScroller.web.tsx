import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import type { CodeScrollerProps } from "@/features/code/scroller";
import { useScheme } from "@/lib/theme/useTheme";

/** One box that scrolls both ways, so that a mouse finds both scroll bars at its edges. */
export function CodeScroller({
  viewport,
  gutter,
  gutterWidth,
  width,
  height,
  children,
}: CodeScrollerProps): ReactNode {
  const { store } = viewport;
  const box = useRef<HTMLDivElement>(null);

  useImperativeHandle(viewport.scroller, () => ({
    scrollTo: (x, y) => box.current?.scrollTo(x, y),
  }));

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      store.setState({ width: contentRect.width - gutterWidth, height: contentRect.height }),
    );
    if (box.current) observer.observe(box.current);
    return () => observer.disconnect();
  }, [store, gutterWidth]);

  return (
    <div
      ref={box}
      className="bg-gray-1 relative min-h-0 flex-1 overflow-auto [contain:strict]"
      style={{ scrollPaddingLeft: gutterWidth, colorScheme: useScheme() }}
      onScroll={({ currentTarget }) =>
        store.setState({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })
      }
    >
      <View
        className="min-h-full min-w-full flex-row"
        style={{ width: gutterWidth + width, height }}
      >
        <View className="sticky left-0 z-10" style={{ width: gutterWidth }}>
          {gutter}
        </View>
        <View className="flex-1">{children}</View>
      </View>
    </div>
  );
}
