import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { memo, type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { serialStrings } from "@/features/serial/strings";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { useStrings } from "@/lib/useStrings";

/** Lines are drawn in blocks, so that a flood lays out only the first and the last again. */
const BLOCK_LINES = 25;
const NEAR_END = 24;
const SCROLL_GESTURES = ["onScrollBeginDrag", "onTouchMove", "onWheel", "onKeyDown", "onMouseDown"];

interface Log {
  lines: string[];
  start: number;
}

function blocksOf({ lines, start }: Log): { number: number; text: string }[] {
  const blocks = [];
  for (let from = 0; from < lines.length; ) {
    const number = Math.floor((start + from) / BLOCK_LINES);
    const to = (number + 1) * BLOCK_LINES - start;
    // An empty last line would have no height.
    blocks.push({
      number,
      text: lines
        .slice(from, to)
        .join("\n")
        .replace(/(^|\n)$/, "$1 "),
    });
    from = to;
  }
  return blocks;
}

const Block = memo(function Block({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" selectable>
      {text}
    </Text>
  );
});

/** Follows the newest line. Scrolled back, it holds still, so that it can be read in a flood. */
export function SerialLog({ wraps }: { wraps: boolean }): ReactNode {
  const t = useStrings(serialStrings);
  const lines = useReadableSnapshot(({ serialLog }) => serialLog);
  const start = useReadableSnapshot(({ serialStart }) => serialStart);
  const [held, setHeld] = useState<Log | null>(null);
  const scroller = useRef<ScrollView>(null);
  // New text moves the scroll position too, so only scrolling after a gesture counts.
  const isHandled = useRef(false);
  const offset = useRef(0);
  if (held && lines.length < held.lines.length) setHeld(null);

  const toEnd = () => scroller.current?.scrollToEnd({ animated: false });
  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
    const isBackwards = contentOffset.y < offset.current;
    offset.current = contentOffset.y;
    if (held && isAtEnd) {
      setHeld(null);
      isHandled.current = false;
    } else if (!held && !isAtEnd && isBackwards && isHandled.current) setHeld({ lines, start });
  }
  function onGesture(): void {
    isHandled.current = true;
  }
  const gestures = Object.fromEntries(SCROLL_GESTURES.map((name) => [name, onGesture]));

  return (
    <View className="flex-1">
      <ScrollView
        ref={scroller}
        testID="serial-log"
        role="log"
        className="web:[overflow-anchor:none]"
        aria-label={t("title")}
        aria-live="off"
        tabIndex={0}
        {...gestures}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        onLayout={held ? undefined : toEnd}
        onContentSizeChange={() => held ?? toEnd()}
      >
        <View className={`px-3 py-1 ${wraps ? "w-full" : "w-[600px]"}`}>
          {blocksOf(held ?? { lines, start }).map(({ number, text }) => (
            <Block key={number} text={text} />
          ))}
        </View>
      </ScrollView>
      {lines.length === 0 && (
        <Text variant="caption" tone="muted" className="absolute p-3">
          {t("empty")}
        </Text>
      )}
      {held && (
        <Button
          label={t("newest")}
          icon={ArrowDownIcon}
          layout="icon"
          look="selected"
          className="absolute right-4 bottom-1"
          onPress={toEnd}
        />
      )}
    </View>
  );
}
