import { realBuildStrings } from "@uno/content/real-build/strings";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { HammerIcon } from "phosphor-react-native/src/icons/Hammer";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useEffect, useState } from "react";
import { FlatList, View } from "react-native";
import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import type { Project } from "@/features/projects/project";
import { projectActions, useProject } from "@/features/projects/stores/projectStore";
import { projectStrings } from "@/features/projects/strings";
import { commonStrings } from "@/lib/strings";
import { useLanguage, useStrings } from "@/lib/useStrings";

const MAX_NAME_LENGTH = 60;

interface EntryProps {
  project: Project;
  onOpen: () => void;
  onCopy: () => void;
  deleted: boolean;
  onDelete: (project: Project, deleted: boolean) => void;
}

/** A deleted project keeps its row, with Undo, for as long as the sheet is open. */
function ProjectEntry({
  project: listed,
  onOpen,
  onCopy,
  deleted,
  onDelete,
}: EntryProps): ReactNode {
  const t = useStrings(projectStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const opened = useProject(({ project }) => (project.id === listed.id ? project : undefined));
  const project = opened ?? listed;
  const name = project.name || t("untitled");

  if (deleted) {
    return (
      <View className="min-h-14 flex-row items-center gap-2 pl-4">
        <Text tone="muted" className="flex-1">
          {t("deleted", { name })}
        </Text>
        <Button label={common("undo")} onPress={() => onDelete(project, false)} />
      </View>
    );
  }
  const facts = [
    opened ? t("isOpen") : new Date(project.updatedAt).toLocaleDateString(language),
    t(`kind.${project.kind}`),
    t("parts", { count: project.circuit.components.length - 1 }),
  ];
  return (
    <View className="flex-row items-center gap-1">
      <Row
        title={name}
        detail={facts.join(" · ")}
        trailing={false}
        className="flex-1"
        onPress={onOpen}
      />
      <Button
        label={t("copy", { name })}
        icon={CopyIcon}
        layout="icon"
        look="quiet"
        onPress={onCopy}
      />
      <Button
        label={t("delete", { name })}
        icon={TrashIcon}
        layout="icon"
        look="quiet"
        onPress={() => onDelete(project, true)}
      />
    </View>
  );
}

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
            <Text variant="heading">{t("saved")}</Text>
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
