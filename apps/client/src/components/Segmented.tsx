import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";

interface Props<T> {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** One choice out of a few. It wraps when the labels do not fit, and four make two even rows. */
export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          look={option.value === value ? "selected" : "secondary"}
          className={options.length === 4 ? "min-w-[40%] grow md:min-w-0" : "grow"}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
