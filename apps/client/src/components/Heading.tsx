import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text } from "@/components/Text";

/** Names a part of a screen or sheet, for screen readers too. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
