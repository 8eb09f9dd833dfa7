import { KeyReturnIcon } from "phosphor-react-native/src/icons/KeyReturn";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { type ReactNode, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Choice } from "@/features/serial/components/Choice";
import {
  LINE_ENDINGS,
  type LineEnding,
  useSerialSettings,
} from "@/features/serial/stores/serialStore";
import { serialStrings } from "@/features/serial/strings";
import { simulationActions, simulationStore } from "@/features/simulation/stores/simulationStore";
import { AboveKeyboard } from "@/lib/keyboardViews";
import { notify } from "@/lib/notify";
import { useStrings } from "@/lib/useStrings";

const MAX_LENGTH = 1000;
const ENDINGS = Object.keys(LINE_ENDINGS) as LineEnding[];

function EndingChoice(): ReactNode {
  const t = useStrings(serialStrings);
  const ending = useSerialSettings(({ lineEnding }) => lineEnding);
  return (
    <Choice
      button={{
        label: t("ending.label", { ending: t(`ending.${ending}`) }),
        caption: t("ending.title"),
        icon: KeyReturnIcon,
        layout: "stacked",
        look: "quiet",
      }}
      title={t("ending.title")}
      about={t("ending.about")}
      options={ENDINGS.map((value) => ({ value, label: t(`ending.${value}`) }))}
      value={ending}
      onChange={(lineEnding) => useSerialSettings.setState({ lineEnding })}
    />
  );
}

export function SendLine(): ReactNode {
  const t = useStrings(serialStrings);
  const [text, setText] = useState("");
  /** While the field has the focus: how far the row is from the bottom of the window. */
  const [gapBelow, setGapBelow] = useState<number | null>(null);
  const place = useRef<View>(null);
  const window = useWindowDimensions();

  function send(): void {
    const { status, baud } = simulationStore.getState().snapshot;
    if (baud === null) {
      notify({ text: t(status === "stopped" ? "notRunning" : "notListening") });
      return;
    }
    simulationActions.input({
      serial: text + LINE_ENDINGS[useSerialSettings.getState().lineEnding],
    });
    setText("");
  }

  return (
    <View ref={place} collapsable={false}>
      <AboveKeyboard gapBelow={gapBelow}>
        <View className="border-gray-6 bg-gray-1 flex-row items-center gap-1 border-t px-2 py-0.5">
          <Field
            label={t("message")}
            hideLabel
            placeholder={t("message")}
            className="flex-1"
            value={text}
            maxLength={MAX_LENGTH}
            enterKeyHint="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={setText}
            onSubmitEditing={send}
            onFocus={() =>
              place.current?.measureInWindow((_x, y, _width, height) =>
                setGapBelow(window.height - y - height),
              )
            }
            onBlur={() => setGapBelow(null)}
          />
          <EndingChoice />
          <Button
            label={t("send")}
            icon={PaperPlaneRightIcon}
            layout="stacked"
            look="quiet"
            onPress={send}
          />
        </View>
      </AboveKeyboard>
    </View>
  );
}
