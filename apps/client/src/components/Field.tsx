import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Text } from "@/components/Text";
import { TYPEFACE } from "@/lib/theme/fonts";
import { useTheme } from "@/lib/theme/useTheme";

interface Props extends TextInputProps {
  label: string;
  /** For a search field, where the placeholder says it all. */
  hideLabel?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  error,
  leading,
  trailing,
  className = "",
  ...props
}: Props): ReactNode {
  const { gray } = useTheme();
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={`bg-gray-1 flex-row items-center rounded-lg border ${error ? "border-status-error" : "border-gray-9"}`}
      >
        {leading && <View className="pl-3">{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={gray[10]}
          // Under 16 px, Safari zooms the page when the field is touched.
          className="text-gray-12 min-h-11 min-w-0 flex-1 rounded-lg px-3 text-[16px]"
          style={TYPEFACE.regular}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
