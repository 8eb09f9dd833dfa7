import { explain } from "@uno/content/messages/explain";
import type { Hint } from "@uno/simulator/snapshot";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { revealPins } from "@/features/canvas/actions";
import { highlightPins } from "@/features/canvas/stores/canvasStore";
import { useFault } from "@/features/faults/stores/faultStore";
import { faultStrings } from "@/features/faults/strings";
import { useIsOn, useSnapshot } from "@/features/simulation/stores/simulationStore";
import { useIsSmall } from "@/lib/useFormFactor";
import { useLanguage, useStrings } from "@/lib/useStrings";

const keyOf = ({ code, pins }: Hint): string => `${code} ${pins.join(" ")}`;

/** Rings the hint's pins while it shows. A tap brings them into view, and unfolds it on a phone. */
function HintText({ hint }: { hint: Hint }): ReactNode {
  const language = useLanguage();
  const { message, hint: advice } = explain(hint, language);
  const t = faultStrings(language);
  const phone = useIsSmall();
  const [isUnfolded, setUnfolded] = useState(false);
  const isFolded = phone && !isUnfolded && advice !== "";
  useEffect(() => {
    highlightPins("hint", hint.pins);
    return () => highlightPins("hint", []);
  }, [hint.pins]);
  return (
    <Pressable
      role="button"
      accessibilityHint={t("showPins")}
      onPress={() => {
        setUnfolded(!isUnfolded);
        revealPins(hint.pins);
      }}
      className="active:bg-accent-4 min-h-11 flex-1 flex-row items-center gap-2 py-1.5 pl-3"
    >
      {!phone && <Icon glyph={LightbulbIcon} tone="accent" />}
      <Text className="flex-1" aria-live="polite">
        <Text variant="strong">{message}</Text>{" "}
        {isFolded ? (
          <Text tone="accent" className="underline">
            {t("more")}
          </Text>
        ) : (
          advice
        )}
      </Text>
    </Pressable>
  );
}

function RunningHints(): ReactNode {
  const t = useStrings(faultStrings);
  const [hidden, setHidden] = useState<string[]>([]);
  const [turns, setTurns] = useState(0);
  const hints = useSnapshot((snapshot) => snapshot.hints).filter(
    (hint) => !hidden.includes(keyOf(hint)),
  );
  const isFaulty = useFault(({ fault }) => fault !== null);
  const isHalted = useSnapshot(({ halted }) => halted !== null);
  if (hints.length === 0 || isFaulty || isHalted) return null;
  const index = turns % hints.length;
  const hint = hints[index];
  return (
    <View
      testID="hint-bar"
      className="border-accent-6 bg-accent-3 flex-row items-center border-t pr-1"
    >
      <HintText hint={hint} />
      <View className="max-w-24 flex-row flex-wrap items-center justify-end">
        {hints.length > 1 && (
          <Button
            label={t("nextHint", { number: index + 1, total: hints.length })}
            caption={`${index + 1}/${hints.length}`}
            icon={CaretRightIcon}
            layout="stacked"
            look="quiet"
            onPress={() => setTurns(index + 1)}
          />
        )}
        <Button
          label={t("hideHint")}
          icon={XIcon}
          layout="icon"
          look="quiet"
          onPress={() => setHidden([...hidden, keyOf(hint)])}
        />
      </View>
    </View>
  );
}

/** Harmless mistakes, one at a time. A hidden hint stays away until the next start. */
export function HintBar(): ReactNode {
  const isOn = useIsOn();
  return isOn ? <RunningHints /> : null;
}
