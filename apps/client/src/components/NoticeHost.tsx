import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useKeyboardCover } from "@/lib/keyboard";
import { type Notice, showFirstNotice, useNoticeSpot } from "@/lib/notify";
import { useFormFactor, useIsSideways } from "@/lib/useFormFactor";

function NoticeCard({ text, tone = "info", action }: Notice): ReactNode {
  return (
    // Touches pass through, so a notice never blocks the pin or button beneath it.
    <View
      role="alert"
      pointerEvents="box-none"
      className="border-gray-8 bg-gray-1 mx-3 max-w-xl flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 rounded-lg border px-3 py-2"
    >
      <View pointerEvents="none" className="shrink grow flex-row items-center gap-3">
        <Icon glyph={tone === "warning" ? WarningIcon : InfoIcon} tone={tone} />
        <Text className="shrink" selectable={false}>
          {text}
        </Text>
      </View>
      {action && (
        <Button
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

function PlacedNotice(notice: Notice): ReactNode {
  const spot = useNoticeSpot((state) => state.spot);
  return (
    <View
      pointerEvents="box-none"
      className="items-center self-start"
      style={{ marginLeft: spot?.x ?? 0, width: spot?.width ?? "100%" }}
    >
      <NoticeCard {...notice} />
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <PlacedNotice {...props} />,
};

/** A notice sits above the tabs, and on an upright phone above the run buttons too. */
const BARS_HEIGHT = { tabs: 54, withRunBar: 120 };
/** Of the row that rides on the keyboard. */
const TYPING_ROW_HEIGHT = 60;

export function NoticeHost(): ReactNode {
  const isSideways = useIsSideways();
  const bars = useFormFactor() === "phone" && !isSideways ? "withRunBar" : "tabs";
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboard = useKeyboardCover().height;
  const offset = keyboard > 0 ? keyboard + TYPING_ROW_HEIGHT : bottom + BARS_HEIGHT[bars];
  const top = useNoticeSpot(({ spot }) => spot?.y);
  // biome-ignore lint/correctness/useExhaustiveDependencies: these two are the toast's place
  useEffect(showFirstNotice, [top, offset]);
  return (
    <Toast
      config={config}
      // Until the first notice, the library's own toast would lie unseen, 340 wide, and take the focus.
      type="notice"
      position={top === undefined ? "bottom" : "top"}
      topOffset={top}
      bottomOffset={offset}
      swipeable={false}
    />
  );
}
