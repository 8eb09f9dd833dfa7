import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { type Glyph, Icon } from "@/components/Icon";
import { Text, type Tone } from "@/components/Text";

const LOOKS = {
  primary: {
    box: "border-accent-8 bg-accent-9 hover:bg-accent-10 active:bg-accent-8",
    tone: "onAccent",
  },
  secondary: { box: "border-gray-7 bg-gray-1 hover:bg-gray-3 active:bg-gray-5", tone: "normal" },
  selected: {
    box: "border-accent-7 bg-accent-3 hover:bg-accent-4 active:bg-accent-5",
    tone: "accent",
  },
  quiet: {
    box: "border-transparent bg-transparent hover:bg-gray-3 active:bg-gray-5",
    tone: "normal",
  },
  danger: { box: "border-status-error bg-gray-1 hover:bg-gray-3 active:bg-gray-5", tone: "error" },
} satisfies Record<string, { box: string; tone: Tone }>;

const LAYOUTS = {
  row: "min-h-11 flex-row gap-2 px-4 py-2",
  /** The icon over a small caption, for toolbars. */
  stacked: "min-h-12 min-w-12 gap-0.5 px-1",
  icon: "h-11 w-11",
};

interface Props extends Omit<PressableProps, "children"> {
  /** The accessible name, and the visible text unless there is a caption. */
  label: string;
  /** A shorter visible text. */
  caption?: string;
  icon?: Glyph;
  look?: keyof typeof LOOKS;
  layout?: keyof typeof LAYOUTS;
}

export function Button({
  label,
  caption = label,
  icon,
  look = "secondary",
  layout = "row",
  className = "",
  ...props
}: Props): ReactNode {
  const { box, tone } = LOOKS[look];
  const dimmed = props.disabled ? "opacity-40" : "opacity-100";
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`items-center justify-center rounded-lg border ${LAYOUTS[layout]} ${box} ${dimmed} ${className}`}
      {...props}
    >
      {icon && <Icon glyph={icon} tone={tone} weight={look === "primary" ? "bold" : "regular"} />}
      {layout !== "icon" && (
        <Text
          variant={layout === "row" ? "strong" : "label"}
          tone={tone}
          selectable={false}
          className="shrink text-center"
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
