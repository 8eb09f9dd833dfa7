import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { TYPEFACE } from "@/lib/theme/fonts";

const VARIANTS = {
  title: { className: "text-[20px] leading-[28px]", face: TYPEFACE.bold },
  heading: { className: "text-[17px] leading-[24px]", face: TYPEFACE.bold },
  strong: { className: "text-[15px] leading-[22px]", face: TYPEFACE.bold },
  body: { className: "text-[15px] leading-[22px]", face: TYPEFACE.regular },
  caption: { className: "text-[13px] leading-[18px]", face: TYPEFACE.regular },
  /** Under an icon. */
  label: { className: "text-[11px] leading-[14px]", face: TYPEFACE.bold },
};

const TONES = {
  normal: "text-gray-12",
  muted: "text-gray-11",
  accent: "text-accent-11",
  onAccent: "text-accent-contrast",
  success: "text-status-success",
  error: "text-status-error",
  warning: "text-status-warning",
  info: "text-status-info",
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = "body",
  tone = "normal",
  className = "",
  style,
  ...props
}: Props): ReactNode {
  const { className: size, face } = VARIANTS[variant];
  return (
    <NativeText
      className={`${size} ${TONES[tone]} ${className}`}
      style={[face, style]}
      {...props}
    />
  );
}
