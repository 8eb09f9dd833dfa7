import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { FolderOpenIcon } from "phosphor-react-native/src/icons/FolderOpen";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import type { Project } from "@/features/projects/project";
import { useProject } from "@/features/projects/stores/projectStore";
import { projectStrings } from "@/features/projects/strings";
import { commonStrings } from "@/lib/strings";
import { unbroken } from "@/lib/unbroken";
import { useLanguage, useStrings } from "@/lib/useStrings";

interface Props {
  project: Project;
  onOpen: () => void;
  onCopy: () => void;
  deleted: boolean;
  onDelete: (project: Project, deleted: boolean) => void;
}

/** A deleted project keeps its row, with Undo, for as long as the sheet is open. */
export function ProjectEntry({
  project: listed,
  onOpen,
  onCopy,
  deleted,
  onDelete,
}: Props): ReactNode {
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
    opened
      ? t("isOpen")
      : new Date(project.updatedAt).toLocaleDateString(language, { dateStyle: "medium" }),
    t(`kind.${project.kind}`),
    t("parts", { count: project.circuit.components.length - 1 }),
  ];
  return (
    <View className="flex-row items-center gap-1">
      <Row
        title={name}
        detail={facts.map(unbroken).join(" · ")}
        aria-current={opened !== undefined}
        trailing={opened ? <Icon glyph={FolderOpenIcon} tone="accent" weight="fill" /> : false}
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
