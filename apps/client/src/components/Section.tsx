import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "@/components/Heading";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
