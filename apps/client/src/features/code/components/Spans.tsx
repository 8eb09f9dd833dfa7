import type { Colour, Span } from "@uno/sketch/syntax/colouring";
import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";
import type { Palette } from "@/lib/theme/palettes";
import { useTheme } from "@/lib/theme/useTheme";

const coloursOf = ({ code, gray, status }: Palette): Record<Colour, string> => ({
  ...code,
  plain: gray[12],
  high: status.error,
  low: status.info,
});

/** Coloured lines, to go inside a Text or a native TextInput. */
export function Spans({ lines }: { lines: Span[][] }): ReactNode {
  const colours = coloursOf(useTheme());
  return lines.map((spans, row) => (
    // biome-ignore lint/suspicious/noArrayIndexKey: a line is known only by its place
    <Fragment key={row}>
      {row > 0 && "\n"}
      {spans.map(({ text, colour }, index) =>
        colour === "plain" ? (
          text
        ) : (
          // biome-ignore lint/suspicious/noArrayIndexKey: so is a span
          <Text key={index} style={{ color: colours[colour] }}>
            {text}
          </Text>
        ),
      )}
    </Fragment>
  ));
}
