import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, Platform, ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { type Log, LogLines } from "@/features/serial/components/LogLines";
import { serialStrings } from "@/features/serial/strings";
import { readableSignal, useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { LAID_OUT_APART } from "@/lib/live/apart";
import { useStrings } from "@/lib/useStrings";

const NEAR_END = 24;
const SCROLL_GESTURES = ["onScrollBeginDrag", "onTouchMove", "onWheel", "onKeyDown", "onMouseDown"];
/** A browser can scroll in the frame of the new text. It would report the new size late, and dearly. */
const SCROLLS_AS_DRAWN = Platform.OS === "web";
const LOG = readableSignal(
  ({ serialLog, serialStart }): Log => ({ lines: serialLog, start: serialStart }),
);

/** Follows the newest line. Scrolled back, it holds still, so that it can be read in a flood. */
export function SerialLog({ wraps }: { wraps: boolean }): ReactNode {
  const t = useStrings(serialStrings);
  const [held, setHeld] = useState<Log | null>(null);
  const isEmpty = useReadableSnapshot(({ serialLog }) => serialLog.length === 0);
  const wasCleared = useReadableSnapshot(
    ({ serialLog }) => serialLog.length < (held?.lines.length ?? 0),
  );
  const scroller = useRef<ScrollView>(null);
  // New text moves the scroll position too, so only scrolling after a gesture counts.
  const isHandled = useRef(false);
  const offset = useRef(0);
  if (wasCleared) setHeld(null);

  const toEnd = () => scroller.current?.scrollToEnd({ animated: false });
  const follow = held ? undefined : toEnd;
  function onScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
    const isBackwards = contentOffset.y < offset.current;
    offset.current = contentOffset.y;
    if (held && isAtEnd) {
      setHeld(null);
      isHandled.current = false;
    } else if (!held && !isAtEnd && isBackwards && isHandled.current) setHeld(LOG.get());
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
        className="web:[overflow-anchor:none] absolute inset-0"
        style={LAID_OUT_APART}
        aria-label={t("title")}
        aria-live="off"
        tabIndex={0}
        {...gestures}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
        onLayout={follow}
        onContentSizeChange={SCROLLS_AS_DRAWN ? undefined : follow}
      >
        <View className={`px-3 py-1 ${wraps ? "w-full" : "w-[600px]"}`}>
          <LogLines held={held} onDrawn={SCROLLS_AS_DRAWN ? follow : undefined} />
        </View>
      </ScrollView>
      {isEmpty && (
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
