import { FolderOpenIcon } from "phosphor-react-native/src/icons/FolderOpen";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { ProjectSheet } from "@/features/projects/components/ProjectSheet";
import { RealBuildSheet } from "@/features/projects/components/RealBuildSheet";
import { useProject } from "@/features/projects/stores/projectStore";
import { projectStrings } from "@/features/projects/strings";
import { archive } from "@/lib/storage/deviceArchive";
import { useFormFactor } from "@/lib/useFormFactor";
import { useStrings } from "@/lib/useStrings";

/** Names the open project, says when it is not saved, and opens the list. */
export function ProjectButton(): ReactNode {
  const t = useStrings(projectStrings);
  const [sheet, setSheet] = useState<"projects" | "build">();
  const close = (): void => setSheet(undefined);
  const name = useProject(({ project }) => project.name) || t("untitled");
  const failing = useStore(archive.status, (status) => status.failing);
  const phone = useFormFactor() === "phone";
  const tone = failing ? "error" : "muted";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setSheet("projects")}
        className={`hover:bg-gray-3 active:bg-gray-5 min-h-12 shrink items-center rounded-lg ${phone ? "justify-center gap-0.5 px-1" : "flex-row gap-2 px-2"}`}
      >
        <Icon glyph={failing ? WarningIcon : FolderOpenIcon} tone={failing ? "error" : "normal"} />
        <View className="max-w-full shrink">
          {!phone && (
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
          )}
          <Text variant="label" tone={tone} numberOfLines={1}>
            {t(failing ? "notSaved" : "title")}
          </Text>
        </View>
      </Pressable>
      {sheet === "projects" && <ProjectSheet onClose={close} onBuild={() => setSheet("build")} />}
      {sheet === "build" && <RealBuildSheet onClose={close} />}
    </>
  );
}
