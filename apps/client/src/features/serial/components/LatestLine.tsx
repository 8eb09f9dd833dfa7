import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp";
import { TerminalWindowIcon } from "phosphor-react-native/src/icons/TerminalWindow";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { showPanel, usePanels } from "@/features/panels/stores/panelStore";
import { serialStrings } from "@/features/serial/strings";
import {
  readableSignal,
  useReadableSnapshot,
  useSnapshot,
} from "@/features/simulation/stores/simulationStore";
import { asText, Live } from "@/lib/live/Live";
import { useStrings } from "@/lib/useStrings";

function Line(): ReactNode {
  const t = useStrings(serialStrings);
  const isEmpty = useReadableSnapshot(({ serialLog }) => serialLog.length === 0);
  // A line that is still arriving would flicker.
  const line = readableSignal(
    ({ serialLog, serialOpen }) =>
      serialLog.at(serialOpen && serialLog.length > 1 ? -2 : -1) ?? t("nothingYet"),
  );
  return (
    <Live
      as={Text}
      value={line}
      draw={asText}
      testID="latest-line"
      tone={isEmpty ? "muted" : "normal"}
      numberOfLines={1}
      className="flex-1"
    />
  );
}

/** Stands in for the closed monitor, since many sketches show their result nowhere else. */
export function LatestLine(): ReactNode {
  const t = useStrings(serialStrings);
  const isClosed = usePanels(({ serial }) => !serial);
  const isPrinting = useSnapshot(({ status, baud }) => status !== "stopped" && baud !== null);
  if (!isClosed || !isPrinting) return null;
  return (
    <Pressable
      role="button"
      accessibilityHint={t("showAll")}
      onPress={() => showPanel("serial")}
      className="border-gray-6 bg-gray-1 hover:bg-gray-3 active:bg-gray-5 min-h-11 flex-row items-center gap-2 border-t px-3"
    >
      <Icon glyph={TerminalWindowIcon} tone="muted" />
      <Line />
      <Icon glyph={CaretUpIcon} tone="muted" />
    </Pressable>
  );
}
