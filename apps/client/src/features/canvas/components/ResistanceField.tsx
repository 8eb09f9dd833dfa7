import { quantityStrings, readQuantity } from "@uno/content/quantity";
import { formatOhms } from "@uno/content/resistance";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Field } from "@/components/Field";
import { Segmented } from "@/components/Segmented";
import { canvasStrings } from "@/features/canvas/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** The values in every starter kit. */
const COMMON_OHMS = [220, 1000, 10_000];

interface Props {
  ohms: number;
  min: number;
  max: number;
  onChange: (ohms: number) => void;
}

/** Takes its text on Enter or on leaving: on the way to 4700, a value of 4 would be a fault. */
export function ResistanceField({ ohms, min, max, onChange }: Props): ReactNode {
  const t = useStrings(canvasStrings);
  const problems = useStrings(quantityStrings);
  const language = useLanguage();
  const format = (value: number): string => formatOhms(value, language);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function take(value: number): void {
    setTyped(null);
    setError(undefined);
    onChange(value);
  }

  function submit(): void {
    if (typed === null) return;
    const read = readQuantity(typed, "Ω");
    if ("problem" in read) setError(problems(read.problem, { unit: "Ω" }));
    else if (read.value < min || read.value > max)
      setError(t("resistanceRange", { min: format(min), max: format(max) }));
    else take(read.value);
  }

  // A tap on the canvas closes the inspector before the field hears that it was left.
  const latestSubmit = useRef(submit);
  useEffect(() => {
    latestSubmit.current = submit;
  });
  useEffect(() => () => latestSubmit.current(), []);

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <Field
        label={t("resistance")}
        hideLabel
        className={error ? "flex-1" : "max-w-48 min-w-24 flex-1"}
        value={typed ?? format(ohms)}
        error={error}
        maxLength={24}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        onBlur={submit}
      />
      {!error && (
        <Segmented
          label={t("commonValues")}
          options={COMMON_OHMS.map((value) => ({ value, label: format(value) }))}
          value={ohms}
          onChange={take}
        />
      )}
    </View>
  );
}
