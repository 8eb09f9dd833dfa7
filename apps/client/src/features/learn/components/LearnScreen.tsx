import type { ReactNode } from "react";
import { View } from "react-native";
import { Screen } from "@/components/Screen";
import { BoardCard } from "@/features/learn/components/BoardCard";
import { ExerciseList } from "@/features/learn/components/ExerciseList";
import { StartCard } from "@/features/learn/components/StartCard";
import { useTour } from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { TutorialSwitch } from "@/features/settings/components/TutorialSwitch";
import { useFormFactor } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

export function LearnScreen({ tour }: { tour: ReactNode }): ReactNode {
  const t = useStrings(learnStrings);
  const isTouring = useTour(({ isOpen }) => isOpen);
  const wide = useFormFactor() === "desktop";
  return (
    <Screen title={t("title")} subtitle={t("subtitle")}>
      <StartCard />
      <View className={`gap-4 ${wide ? "flex-row items-start" : "flex-col"}`}>
        <View className={`gap-4 ${wide ? "w-[54%]" : "w-full"}`}>
          <BoardCard />
          {wide && <TutorialSwitch />}
        </View>
        <View className={wide ? "flex-1" : "flex-none"}>
          <ExerciseList />
        </View>
      </View>
      {!wide && <TutorialSwitch />}
      {isTouring && tour}
    </Screen>
  );
}
