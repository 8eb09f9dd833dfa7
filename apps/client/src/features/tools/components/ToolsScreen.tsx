import { router } from "expo-router";
import { CalculatorIcon } from "phosphor-react-native/src/icons/Calculator";
import { GearIcon } from "phosphor-react-native/src/icons/Gear";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import type { ReactNode } from "react";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { toolsStrings } from "@/features/tools/strings";
import { useStrings } from "@/lib/useStrings";

const TOOLS = [
  { name: "legend", icon: MapTrifoldIcon },
  { name: "calculator", icon: CalculatorIcon },
  { name: "settings", icon: GearIcon },
] as const;

export function ToolsScreen(): ReactNode {
  const t = useStrings(toolsStrings);
  return (
    <Screen title={t("title")} subtitle={t("subtitle")}>
      {TOOLS.map(({ name, icon }) => (
        <Row
          key={name}
          title={t(`${name}.title`)}
          detail={t(`${name}.detail`)}
          leading={<Icon glyph={icon} tone="accent" size={32} />}
          onPress={() => router.push(`/tools/${name}`)}
        />
      ))}
    </Screen>
  );
}
