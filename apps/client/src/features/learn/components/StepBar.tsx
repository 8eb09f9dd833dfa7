import type { ReactNode } from "react";
import { View } from "react-native";
import { learnStrings } from "@/features/learn/strings";
import { useStrings } from "@/lib/useStrings";

/** One piece for each step, filled when it is done. */
export function StepBar({ done, total }: { done: number; total: number }): ReactNode {
  const t = useStrings(learnStrings);
  return (
    <View
      role="progressbar"
      aria-label={t("count", { done, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="flex-row gap-1"
    >
      {Array.from({ length: total }, (_, index) => index).map((step) => (
        <View
          key={step}
          className={`h-1.5 flex-1 rounded-full ${step < done ? "bg-status-success" : "bg-gray-6"}`}
        />
      ))}
    </View>
  );
}
