import { create } from "zustand";
import { usePanels } from "@/features/panels/stores/panelStore";
import { serialStrings } from "@/features/serial/strings";
import { simulationStore } from "@/features/simulation/stores/simulationStore";
import { notify } from "@/lib/notify";
import { stringsNow } from "@/lib/useStrings";

export const BAUD_RATES = [
  300, 1200, 2400, 4800, 9600, 19_200, 38_400, 57_600, 74_880, 115_200, 230_400, 250_000,
];

export const LINE_ENDINGS = { newline: "\n", none: "", return: "\r", both: "\r\n" };
export type LineEnding = keyof typeof LINE_ENDINGS;

interface SerialSettings {
  baud: number;
  lineEnding: LineEnding;
  plotting: boolean;
}

/** How the monitor is set. It stays so while its panel is closed. */
export const useSerialSettings = create<SerialSettings>(() => ({
  baud: 9600,
  lineEnding: "newline",
  plotting: false,
}));

export const setBaud = (baud: number): void => useSerialSettings.setState({ baud });

// An open monitor shows the warning itself.
simulationStore.subscribe(({ snapshot: { baud: sketch } }, before) => {
  if (sketch === null || sketch === before.snapshot.baud || usePanels.getState().serial) return;
  const { baud } = useSerialSettings.getState();
  if (sketch === baud) return;
  const t = stringsNow(serialStrings);
  notify({
    text: t("baud.mismatchInShort"),
    action: { label: t("baud.use", { sketch }), onPress: () => setBaud(sketch) },
  });
});
