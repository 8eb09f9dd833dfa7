import { colourLines } from "@uno/sketch/syntax/colouring";
import { type ReactNode, useMemo } from "react";
import { Text, View } from "react-native";
import { Spans } from "@/features/code/components/Spans";
import { TYPEFACE } from "@/lib/theme/fonts";

/** A short piece of code to read. Long lines wrap. */
export function CodeView({ code }: { code: string }): ReactNode {
  const lines = useMemo(() => colourLines(code.trimEnd()), [code]);
  return (
    <View className="border-gray-6 bg-gray-1 rounded-lg border p-3">
      <Text selectable className="text-gray-12 text-[14px] leading-[22px]" style={TYPEFACE.regular}>
        <Spans lines={lines} />
      </Text>
    </View>
  );
}
