import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

interface Props extends Omit<PressableProps, "children"> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A caret unless given. It must not be pressable itself. */
  trailing?: ReactNode;
}

/** A list entry that opens something. */
export function Row({
  title,
  detail,
  leading,
  trailing,
  className = "",
  ...props
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      className={`border-gray-6 bg-gray-1 hover:bg-gray-3 active:bg-gray-4 min-h-14 flex-row items-center gap-3 rounded-lg border px-4 py-3 ${className}`}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon glyph={CaretRightIcon} tone="muted" size={18} />}
    </Pressable>
  );
}
