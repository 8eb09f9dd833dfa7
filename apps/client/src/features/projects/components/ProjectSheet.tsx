import { realBuildStrings } from "@uno/content/real-build/strings";
import { HammerIcon } from "phosphor-react-native/src/icons/Hammer";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useEffect, useState } from "react";
import { FlatList, View } from "react-native";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Heading } from "@/components/Heading";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { ProjectEntry } from "@/features/projects/components/ProjectEntry";
import type { Project } from "@/features/projects/project";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { projectStrings } from "@/features/projects/strings";
import { useStrings } from "@/lib/useStrings";

const MAX_NAME_LENGTH = 60;

export function ProjectSheet({
  onClose,
  onBuild,
}: {
  onClose: () => void;
  onBuild: () => void;
}): ReactNode {
  const t = useStrings(projectStrings);
  const build = useStrings(realBuildStrings)("title");
  const open = useProject(({ project }) => project);
  const [projects, setProjects] = useState<Project[]>();
  const [deleted, setDeleted] = useState<string[]>([]);

  useEffect(() => {
    projectActions.list().then(setProjects);
  }, []);

  function copy(project: Project): void {
    const made = projectActions.duplicate(project.id === open.id ? open : project);
    setProjects((listed = []) => [made, ...listed]);
  }

  function setIsDeleted(project: Project, isDeleted: boolean): void {
    if (isDeleted) projectActions.remove(project.id);
    else projectActions.putBack(project);
    setProjects((listed) => listed?.map((other) => (other.id === project.id ? project : other)));
    setDeleted((ids) => (isDeleted ? [...ids, project.id] : ids.filter((id) => id !== project.id)));
  }

  function create(): void {
    projectActions.create();
    onClose();
  }

  return (
    <Sheet
      title={t("title")}
      onClose={onClose}
      tall
      footer={<Button label={t("create")} icon={PlusIcon} look="primary" onPress={create} />}
    >
      <FlatList
        data={projects}
        keyExtractor={({ id }) => id}
        extraData={deleted}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 p-4"
        ListHeaderComponent={
          <View className="gap-4">
            <Field
              label={t("name")}
              value={open.name}
              placeholder={t("untitled")}
              maxLength={MAX_NAME_LENGTH}
              autoCapitalize="sentences"
              onChangeText={projectActions.rename}
            />
            <Button label={build} icon={HammerIcon} onPress={onBuild} />
            <Heading>{t("saved")}</Heading>
          </View>
        }
        ListEmptyComponent={projects && <Text tone="muted">{t("none")}</Text>}
        renderItem={({ item }) => (
          <ProjectEntry
            project={item}
            deleted={deleted.includes(item.id)}
            onOpen={() => projectActions.open(item.id).then(onClose)}
            onCopy={() => copy(item)}
            onDelete={setIsDeleted}
          />
        )}
      />
    </Sheet>
  );
}
