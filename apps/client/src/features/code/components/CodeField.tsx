import { type ReactNode, useEffect, useRef, useState } from "react";
import { Platform, Text, TextInput } from "react-native";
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
    if (placed && placed.text !== typed.current)
      input.current?.setSelection(placed.start, placed.end);
    if (placed) typed.current = placed.text;
  }, [placed]);

  return (
    <TextInput
      ref={input}
      {...useFieldProps(props)}
      // Keyboards for plain ASCII do not curl quotes, and one for passwords suggests no words.
      keyboardType={Platform.OS === "ios" ? "ascii-capable" : "visible-password"}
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
