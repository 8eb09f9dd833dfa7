import type { Wire } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { projectActions } from "@/features/projects/stores/projectStore";
import { WIRE_COLOURS, WIRE_PALETTE, type WireColour } from "@/features/wires/palette";
import { wireStrings } from "@/features/wires/strings";
import { useStrings } from "@/lib/useStrings";

export function WireColourPicker({ wire }: { wire: Wire }): ReactNode {
  const t = useStrings(wireStrings);
  const chosen = WIRE_COLOURS.find((name) => name === wire.colour);
  const choose = (colour: WireColour | undefined): void => {
    if (colour === wire.colour) return;
    projectActions.editCircuit((circuit) => ({
      ...circuit,
      wires: circuit.wires.map((other) => (other.id === wire.id ? { ...other, colour } : other)),
    }));
  };
  return (
    <View role="radiogroup" aria-label={t("colour")} className="flex-row flex-wrap gap-1">
      <Button
        role="radio"
        aria-checked={!chosen}
        label={t("automatic")}
        look={chosen ? "secondary" : "selected"}
        onPress={() => choose(undefined)}
      />
      {WIRE_COLOURS.map((name) => (
        <Pressable
          key={name}
          role="radio"
          aria-checked={name === chosen}
          aria-label={t(`colours.${name}`)}
          className={`active:bg-gray-5 h-11 w-11 items-center justify-center rounded-lg border-2 ${name === chosen ? "border-accent-11 bg-accent-3" : "hover:bg-gray-3 border-transparent"}`}
          onPress={() => choose(name)}
        >
          <View
            className="h-7 w-7 rounded-full border-2"
            style={{
              backgroundColor: WIRE_PALETTE[name].core,
              borderColor: WIRE_PALETTE[name].edge,
            }}
          />
        </Pressable>
      ))}
    </View>
  );
}
