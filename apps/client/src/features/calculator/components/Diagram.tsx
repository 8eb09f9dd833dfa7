import type { Mode } from "@uno/content/calculator/calculate";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { FONT } from "@/lib/theme/fonts";
import { useTheme } from "@/lib/theme/useTheme";

/** Each symbol is 100 wide, with its leads on y = 0. */
const SYMBOLS = {
  resistor: "M0 0H25M25 -9H75V9H25ZM75 0H100",
  led: "M0 0H38M38 -11V11L60 0ZM60 -11V11M60 0H100M66 -9l8 -8m-5 0h5v5M75 -5l8 -8m-5 0h5v5",
  button: "M0 0H34M66 0H100M32 -8H68M50 -8V-15M43 -15H57",
  flow: "M0 0H100M44 -7L56 0L44 7",
};

interface Chain {
  supply: string;
  parts: [keyof typeof SYMBOLS, string][];
  /** What is taken off between the two parts. */
  tap?: string;
}

const CHAINS: Record<Mode, Chain> = {
  led: {
    supply: "Vs",
    parts: [
      ["resistor", "R"],
      ["led", "Vf"],
    ],
  },
  pullUp: {
    supply: "Vs",
    parts: [
      ["resistor", "R"],
      ["button", ""],
    ],
    tap: "Pin",
  },
  divider: {
    supply: "Vin",
    parts: [
      ["resistor", "R1"],
      ["resistor", "R2"],
    ],
    tap: "Vout",
  },
  ohm: {
    supply: "V",
    parts: [
      ["flow", "I"],
      ["resistor", "R"],
    ],
  },
};

export function Diagram({ mode }: { mode: Mode }): ReactNode {
  const ink = useTheme().gray[12];
  const { supply, parts, tap } = CHAINS[mode];
  const label = (text: string, x: number, y: number): ReactNode => (
    <Text
      x={x}
      y={y}
      fill={ink}
      stroke="none"
      fontFamily={FONT.bold}
      fontSize={15}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
  return (
    <View aria-hidden className="items-center">
      <Svg width={300} height={96} viewBox="-50 -38 300 96">
        <G stroke={ink} strokeWidth={2} fill="none" strokeLinejoin="round">
          <Circle cx={-4} r={4} />
          {label(supply, -28, 5)}
          {parts.map(([symbol, name], index) => (
            <G key={symbol + name} transform={`translate(${index * 100} 0)`}>
              <Path d={SYMBOLS[symbol]} />
              {label(name, 50, -20)}
            </G>
          ))}
          <Path d="M200 0H220V20M208 20H232M213 25H227M218 30H222" />
          {label("GND", 220, 50)}
          {tap && (
            <>
              <Circle cx={100} r={3} fill={ink} />
              <Path d="M100 0V24" />
              <Circle cx={100} cy={28} r={4} />
              {label(tap, 100, 50)}
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
