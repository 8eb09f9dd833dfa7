import type { ReactNode } from "react";
import { View } from "react-native";

/** A browser needs no providers, which keeps gestures and animation out of the first script. */
export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>;
}
