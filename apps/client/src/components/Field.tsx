import { type ReactNode, useState } from "react";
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
  onFocus,
  onBlur,
  ...props
}: Props): ReactNode {
  const { gray, accent } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const edge = error ? "border-status-error" : isFocused ? "border-accent-11" : "border-gray-9";
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={`bg-gray-1 flex-row items-center rounded-lg border ${edge}`}
        style={{ outlineColor: accent[11], outlineStyle: "solid", outlineWidth: isFocused ? 1 : 0 }}
      >
        {leading && <View className="pl-3">{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          // Android would cover the app with a field of its own on a phone on its side.
          disableFullscreenUI
          placeholderTextColor={gray[10]}
          // Under 16 px, Safari zooms the page when the field is touched.
          className="text-gray-12 min-h-11 min-w-0 flex-1 rounded-lg px-3 text-[16px]"
          // The box shows the focus, around the icons too.
          style={[TYPEFACE.regular, { outlineWidth: 0 }]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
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
