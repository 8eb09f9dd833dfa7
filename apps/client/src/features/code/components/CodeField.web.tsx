import type { Span } from "@uno/sketch/syntax/colouring";
import { type KeyboardEvent, memo, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { Text, TextInput, type TextStyle, View } from "react-native";
import { createColourer } from "@/features/code/colourer";
import { Spans } from "@/features/code/components/Spans";
import { INDENT } from "@/features/code/editing";
import { type CodeFieldProps, useFieldProps } from "@/features/code/field";
import { type CodeMetrics, PADDING } from "@/features/code/hooks/useCodeMetrics";
import { useTheme } from "@/lib/theme/useTheme";

const UNWRAPPED = { whiteSpace: "pre", tabSize: INDENT.length } as TextStyle;

interface LineProps {
  line: number;
  spans: Span[];
  metrics: CodeMetrics;
}

const ColouredLine = memo(
  function ColouredLine({ line, spans, metrics }: LineProps): ReactNode {
    return (
      <Text
        className="text-gray-12 absolute"
        style={[metrics.font, UNWRAPPED, { left: PADDING, top: metrics.topOf(line) }]}
      >
        <Spans lines={[spans]} />
      </Text>
    );
  },
  (before, after) =>
    before.metrics === after.metrics &&
    before.spans.length === after.spans.length &&
    before.spans.every(
      ({ text, colour }, index) =>
        text === after.spans[index].text && colour === after.spans[index].colour,
    ),
);

/** A textarea has one colour, so its text is invisible and lies exactly over coloured lines. */
export function CodeField(props: CodeFieldProps): ReactNode {
  const { editing, metrics, firstLine, lastLine, onBreakpointKey } = props;
  const { text, placed, actions } = editing;
  const shared = useFieldProps(props);
  const { gray } = useTheme();
  const input = useRef<TextInput>(null);
  const [colour] = useState(createColourer);
  const lastKey = useRef("");
  const lines = colour(text, firstLine, lastLine).map((spans, index) => ({
    spans,
    line: firstLine + index,
  }));
  const area = () => input.current as unknown as HTMLTextAreaElement;

  useLayoutEffect(() => {
    const field = input.current as unknown as HTMLTextAreaElement;
    const isThere = field.selectionStart === placed?.start && field.selectionEnd === placed.end;
    if (placed && !isThere) field.setSelectionRange(placed.start, placed.end);
  }, [placed]);

  function onKey(event: KeyboardEvent): void {
    const { key, shiftKey, altKey } = event;
    const shortcut = (event.ctrlKey || event.metaKey) && !altKey ? key.toLowerCase() : "";
    const isLeaving = lastKey.current === "Escape";
    if (key !== "Shift") lastKey.current = key;
    actions.select({ start: area().selectionStart, end: area().selectionEnd });

    if (key === "Tab" && !isLeaving && !shortcut) actions.shift(shiftKey ? "left" : "right");
    else if (shortcut === "y" || (shortcut === "z" && shiftKey)) actions.redo();
    else if (shortcut === "z") actions.undo();
    else if (key === "F9" && onBreakpointKey) onBreakpointKey();
    else return;
    event.preventDefault();
  }

  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        {lines.map(({ line, spans }) => (
          <ColouredLine key={line} line={line} spans={spans} metrics={metrics} />
        ))}
      </View>
      <TextInput
        ref={input}
        {...shared}
        value={text}
        style={[
          shared.style,
          UNWRAPPED,
          {
            color: "transparent",
            caretColor: gray[12],
            overflow: "hidden",
            outlineStyle: "none",
          } as object,
        ]}
        onChangeText={(changed) => actions.adopt(changed, area().selectionEnd)}
        onKeyPress={(event) => onKey(event as unknown as KeyboardEvent)}
        // The browser scrolls the textarea itself for a caret that is briefly past its edge.
        onScroll={() => area().scrollTo(0, 0)}
      />
    </>
  );
}
