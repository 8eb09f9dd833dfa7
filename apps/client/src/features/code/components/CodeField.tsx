import { type ReactNode, useEffect, useRef, useState } from "react";
import { Text, TextInput } from "react-native";
import { createColourer } from "@/features/code/colourer";
import { Spans } from "@/features/code/components/Spans";
import { type CodeFieldProps, useFieldProps } from "@/features/code/field";

/** A native field takes its colours as child Texts, so they can never slip against the caret. */
export function CodeField(props: CodeFieldProps): ReactNode {
  const { editing, firstLine, lastLine } = props;
  const { text, placed, actions } = editing;
  const input = useRef<TextInput>(null);
  const typed = useRef(text);
  const [colour] = useState(createColourer);
  const lines = text.split("\n");

  useEffect(() => {
    // After plain typing the caret is right already, and moving it would upset the keyboard.
    if (!placed || placed.text === typed.current) return;
    typed.current = placed.text;
    // Within one frame, Android would move the caret first and then shift it along with the new text.
    const frame = requestAnimationFrame(() => {
      const { start, end } = placed;
      input.current?.setSelection(start, end);
      // iOS last reported the caret in the text as it was typed, and reports no move that we make.
      actions.select({ start, end });
    });
    return () => cancelAnimationFrame(frame);
  }, [placed, actions]);

  return (
    <TextInput
      ref={input}
      {...useFieldProps(props)}
      // It curls no quotes on iOS. Android's "visible-password" would turn Enter into Done.
      keyboardType="ascii-capable"
      disableFullscreenUI
      smartInsertDelete={false}
      scrollEnabled={false}
      allowFontScaling={false}
      textAlignVertical="top"
      onChangeText={(changed) => {
        typed.current = changed;
        actions.adopt(changed);
      }}
    >
      <Text>
        {firstLine > 1 && `${lines.slice(0, firstLine - 1).join("\n")}\n`}
        <Spans lines={colour(text, firstLine, lastLine)} />
        {lastLine < lines.length && `\n${lines.slice(lastLine).join("\n")}`}
      </Text>
    </TextInput>
  );
}
