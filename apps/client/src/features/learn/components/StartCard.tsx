import { COURSE, nextInCourse } from "@uno/content/tutorial/course";
import { led } from "@uno/simulator/parts/light/led";
import { router } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { openExercise, useIsDone } from "@/features/learn/stores/courseStore";
import { learnStrings } from "@/features/learn/strings";
import { Picture } from "@/features/parts/components/Picture";
import { Led } from "@/features/parts/drawings/light/Leds";
import { useSettings } from "@/lib/settings/settingsStore";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** Drawn directly, so that the first screen need not load the drawings of all parts. */
function ShiningLed(): ReactNode {
  return (
    <Picture width={68} height={68} bounds={{ x: 0, y: 0, ...led.shape }} margin={12}>
      <Led shape={led.shape} props={{ colour: "red" }} view={{ brightness: 1 }} />
    </Picture>
  );
}

function useInvitation(): { title: string; text: string; action: string; go(): void } {
  const t = useStrings(learnStrings);
  const language = useLanguage();
  const isDone = useIsDone();
  const next = nextInCourse(isDone);
  const wordsFor = (stage: "welcome" | "allDone") => ({
    title: t(`${stage}.title`),
    text: t(`${stage}.text`),
    action: t(`${stage}.action`),
  });
  if (!next) return { ...wordsFor("allDone"), go: () => router.navigate("/tasks") };
  const go = () => openExercise(next.id);
  if (!COURSE.some(({ id }) => isDone(id))) return { ...wordsFor("welcome"), go };
  const title = t("upNext", { title: next.title[language] });
  return { title, text: next.goal[language], action: t("continue"), go };
}

/** The one obvious way on. */
export function StartCard(): ReactNode {
  const t = useStrings(learnStrings);
  const isOn = useSettings(({ tutorialOn }) => tutorialOn);
  const { title, text, action, go } = useInvitation();
  return (
    <View className="border-accent-6 bg-accent-2 gap-3 rounded-xl border p-4 md:flex-row md:items-center">
      <View className="flex-row items-center gap-3 md:flex-1">
        <ShiningLed />
        <View className="flex-1">
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text tone="muted">{isOn ? text : t("off")}</Text>
        </View>
      </View>
      <Button
        testID="continue"
        label={action}
        icon={PlayIcon}
        look="primary"
        className="min-h-14 md:min-w-56"
        onPress={go}
      />
    </View>
  );
}
