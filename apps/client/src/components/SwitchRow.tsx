import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/Row";

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ title, detail, value, onChange }: Props): ReactNode {
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-14 justify-center rounded-full border px-1 ${value ? "border-accent-8 bg-accent-9 items-end" : "border-gray-9 bg-gray-4 items-start"}`}
        >
          <View className={`h-6 w-6 rounded-full ${value ? "bg-accent-contrast" : "bg-gray-9"}`} />
        </View>
      }
    />
  );
}
