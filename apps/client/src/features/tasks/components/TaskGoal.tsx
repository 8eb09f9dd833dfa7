import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Text } from "@/components/Text";
import { useOpenTask } from "@/features/tasks/stores/taskStore";
import { useLanguage } from "@/lib/useStrings";

/** The open task's goal in full, where the workbench has room to spare. */
export function TaskGoal(): ReactNode {
  const language = useLanguage();
  return (
    <ScrollView className="flex-1" tabIndex={0}>
      <Text className="p-3">{useOpenTask()?.goal[language]}</Text>
    </ScrollView>
  );
}
