import { ChartLineIcon } from "phosphor-react-native/src/icons/ChartLine";
import { EraserIcon } from "phosphor-react-native/src/icons/Eraser";
import { GaugeIcon } from "phosphor-react-native/src/icons/Gauge";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { Choice } from "@/features/serial/components/Choice";
import { Plotter } from "@/features/serial/components/Plotter";
import { SendLine } from "@/features/serial/components/SendLine";
import { SerialLog } from "@/features/serial/components/SerialLog";
import { BAUD_RATES, setBaud, useSerialSettings } from "@/features/serial/stores/serialStore";
import { serialStrings } from "@/features/serial/strings";
import { simulationActions, useSnapshot } from "@/features/simulation/stores/simulationStore";
import { useStrings } from "@/lib/useStrings";

function BaudChoice(): ReactNode {
  const t = useStrings(serialStrings);
  const baud = useSerialSettings((settings) => settings.baud);
  const rates = [...new Set([...BAUD_RATES, baud])].sort((a, b) => a - b);
  return (
    <Choice
      button={{
        label: t("baud.label", { baud }),
        caption: t("baud.value", { baud }),
        icon: GaugeIcon,
        layout: "stacked",
        look: "quiet",
      }}
      title={t("baud.title")}
      about={t("baud.about")}
      options={rates.map((value) => ({ value, label: String(value) }))}
      value={baud}
      onChange={setBaud}
    />
  );
}

function BaudWarning(): ReactNode {
  const t = useStrings(serialStrings);
  const baud = useSerialSettings((settings) => settings.baud);
  const sketch = useSnapshot((snapshot) => snapshot.baud);
  if (sketch === null || sketch === baud) return null;
  return (
    <View className="border-accent-7 bg-accent-2 flex-row items-center gap-2 border-b py-1 pr-2 pl-3">
      <Text variant="caption" tone="warning" role="alert" className="flex-1">
        {t("baud.mismatch", { sketch, baud })}
      </Text>
      <Button label={t("baud.use", { sketch })} layout="stacked" onPress={() => setBaud(sketch)} />
    </View>
  );
}

export function SerialPanel(): ReactNode {
  const t = useStrings(serialStrings);
  const plotting = useSerialSettings((settings) => settings.plotting);
  return (
    <View className="flex-1">
      <View className="border-gray-6 flex-row items-center gap-0.5 border-b pr-2 pl-3">
        <Text variant="strong" role="heading" aria-level={2} numberOfLines={1} className="flex-1">
          {t("title")}
        </Text>
        <Button
          role="switch"
          aria-checked={plotting}
          label={t("plot")}
          icon={ChartLineIcon}
          layout="stacked"
          look={plotting ? "selected" : "quiet"}
          onPress={() => useSerialSettings.setState({ plotting: !plotting })}
        />
        <BaudChoice />
        <Button
          label={t("clear")}
          icon={EraserIcon}
          layout="stacked"
          look="quiet"
          onPress={simulationActions.clearSerial}
        />
      </View>
      <BaudWarning />
      <View className="flex-1 flex-row">
        <SerialLog wraps={!plotting} />
        {plotting && (
          <View className="border-gray-6 flex-[2] overflow-hidden border-l">
            <Plotter />
          </View>
        )}
      </View>
      <SendLine />
    </View>
  );
}
