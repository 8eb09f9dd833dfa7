import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
