import type { ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

interface Props {
  icon: Glyph;
  title: string;
  text: string;
  /** One button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <View className="bg-gray-4 h-16 w-16 items-center justify-center rounded-full">
        <Icon glyph={icon} size={30} tone="muted" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-sm text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}
