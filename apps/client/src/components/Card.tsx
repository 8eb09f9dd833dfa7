import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`border-gray-6 bg-gray-1 gap-3 rounded-xl border p-4 ${className}`}
      {...props}
    />
  );
}
