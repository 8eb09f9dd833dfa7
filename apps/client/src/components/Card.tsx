import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Heading } from "@/components/Heading";

export function Card({
  title,
  className = "",
  children,
  ...props
}: ViewProps & { title?: string }): ReactNode {
  return (
    <View className={`border-gray-6 bg-gray-1 gap-3 rounded-xl border p-4 ${className}`} {...props}>
      {title !== undefined && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
