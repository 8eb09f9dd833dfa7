import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { Notice } from "@/lib/notify";
import { useFormFactor } from "@/lib/useFormFactor";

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

const config: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <NoticeCard {...props} />,
};

/** The tabs, and on a phone the run buttons. A notice sits above them and leaves the circuit free. */
const BARS_HEIGHT = { phone: 120, tablet: 54, desktop: 54 };

export function NoticeHost(): ReactNode {
  const offset = useSafeAreaInsets().bottom + BARS_HEIGHT[useFormFactor()];
  return <Toast config={config} position="bottom" bottomOffset={offset} swipeable={false} />;
}
