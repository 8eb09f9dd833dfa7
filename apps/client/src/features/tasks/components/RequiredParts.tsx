import { partName } from "@uno/content/components/catalogue";
import type { TaskDef } from "@uno/content/tasks/task";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { Emblem } from "@/features/tasks/components/Emblem";
import { taskStrings } from "@/features/tasks/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

/** Each picture leads to the part's page in the catalogue. */
export function RequiredParts({ task: { requiredParts } }: { task: TaskDef }): ReactNode {
  const t = useStrings(taskStrings);
  const language = useLanguage();
  return (
    <Section title={t("youNeed")}>
      <View className="flex-row flex-wrap gap-2">
        {[...new Set(requiredParts)].map((defId) => {
          const count = requiredParts.filter((other) => other === defId).length;
          const part = `${count}\u00a0×\u00a0${partName(defId, language)}`;
          return (
            <Pressable
              key={defId}
              role="link"
              aria-label={t("aboutPart", { part })}
              onPress={() => router.navigate(`/catalogue/${defId}`)}
              className="border-gray-6 bg-gray-1 hover:bg-gray-3 active:bg-gray-4 max-w-full min-w-28 items-center gap-1 rounded-lg border p-2"
            >
              <Emblem defId={defId} size={64} />
              <Text variant="caption" className="text-center">
                {part}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}
