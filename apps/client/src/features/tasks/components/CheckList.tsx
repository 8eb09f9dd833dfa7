import type { CheckItem, Checklist } from "@uno/content/tasks/checklist";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { RulePicture } from "@/features/tasks/components/RulePicture";
import { taskStrings } from "@/features/tasks/strings";
import { useStrings } from "@/lib/useStrings";

const SECTIONS = ["parts", "wiring", "behaviour"] as const;

const MARKS: Record<"open" | "passed" | "failed", ComponentProps<typeof Icon>> = {
  open: { glyph: CircleIcon, tone: "muted" },
  passed: { glyph: CheckCircleIcon, tone: "success", weight: "fill" },
  failed: { glyph: XCircleIcon, tone: "error", weight: "fill" },
};

function Item({ item, action }: { item: CheckItem; action?: ReactNode }): ReactNode {
  const t = useStrings(taskStrings);
  const { id, cue, text, rule, passed, happened, saw } = item;
  const mark = passed ? "passed" : passed === false ? "failed" : "open";
  return (
    <View role="listitem" testID={`rule:${id}`} className="flex-row gap-2 py-1.5">
      <View
        {...(mark !== "open" && { role: "img", accessible: true, "aria-label": t(mark) })}
        className="self-start"
      >
        <Icon {...MARKS[mark]} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text>
          {cue && <Text tone="muted">{cue}: </Text>}
          {text}
        </Text>
        {happened && <Text tone="error">{happened}</Text>}
        {rule && !passed && <RulePicture rule={rule} saw={saw} />}
      </View>
      {action}
    </View>
  );
}

interface Props {
  list: Checklist;
  /** A button beside an item. */
  actionFor?(item: CheckItem): ReactNode;
}

/** The sections with a failure come first, so that it shows without scrolling. */
export function CheckList({ list, actionFor }: Props): ReactNode {
  const t = useStrings(taskStrings);
  const fails = (section: keyof Checklist) =>
    Number(list[section].some(({ passed }) => passed === false));
  return [...SECTIONS]
    .sort((a, b) => fails(b) - fails(a))
    .map((section) => (
      <View key={section} className="border-gray-6 bg-gray-1 rounded-xl border px-3 py-2">
        <Text variant="strong" role="heading" aria-level={3} className="py-1">
          {t(`section.${section}`)}
        </Text>
        <View role="list">
          {list[section].map((item) => (
            <Item key={item.id} item={item} action={actionFor?.(item)} />
          ))}
        </View>
      </View>
    ));
}
