import type { PinRef } from "@uno/circuit/model";
import { explain } from "@uno/content/messages/explain";
import { netsOf } from "@uno/simulator/electronics/nets";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import { LevelIcon } from "@/features/markers/components/LevelGlyph";
import { describeLevel, describeVolts } from "@/features/markers/describeLevel";
import { pinTitle } from "@/features/markers/pinTitle";
import { markerStrings } from "@/features/markers/strings";
import { useProject } from "@/features/projects/stores/projectStore";
import { useReadableSnapshot } from "@/features/simulation/stores/simulationStore";
import { useLanguage } from "@/lib/useStrings";

/** What a tapped pin is doing, and why. A hole shows the pins that it is joined to. */
export function PinCard({ pin }: { pin: PinRef }): ReactNode {
  const language = useLanguage();
  const t = markerStrings(language);
  const circuit = useProject(({ project }) => project.circuit);
  const nets = netsOf(circuit);
  const joined = nets.legsOf(nets.netOf(pin));
  const view = useReadableSnapshot(({ pins }) => pins[pin] ?? pins[joined[joined.length - 1]]);
  const linePins = useReadableSnapshot((snapshot) => snapshot.linePins);

  const lines = Object.entries(linePins).flatMap(([line, refs]) =>
    refs.some((ref) => joined.includes(ref)) ? [line] : [],
  );
  const showsVolts =
    view && view.volts !== null && (view.level !== "analog" || view.analog !== undefined);
  const facts = [
    view?.mode && joined.includes(pin) && t(`mode.${view.mode}`),
    showsVolts && describeVolts(view.volts ?? 0, language),
  ].filter(Boolean);
  const reason = explain(view?.reason ?? { code: "unconnected" }, language).message;

  return (
    <View
      testID="pin-card"
      className="border-gray-7 bg-gray-1 max-w-sm gap-0.5 rounded-xl border px-3 py-2"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <LevelIcon view={view} size={20} />
        <Text variant="strong">
          {`${pinTitle(circuit, pin, language)}: ${describeLevel(view, language)}`}
        </Text>
        <Text variant="caption" tone="muted">
          {facts.join(" · ")}
        </Text>
      </View>
      <Text variant="caption">
        {reason}
        {view?.pulsed ? ` ${t("pulsed")}` : ""}
      </Text>
      {lines.length > 0 && (
        <Text variant="caption" tone="muted">
          {t("lines", { count: lines.length, lines: lines.join(", ") })}
        </Text>
      )}
    </View>
  );
}
