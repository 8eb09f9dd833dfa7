import type { Wire } from "@uno/circuit/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Swatch } from "@/components/Swatch";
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
        <Swatch
          key={name}
          label={t(`colours.${name}`)}
          colour={WIRE_PALETTE[name].core}
          edge={WIRE_PALETTE[name].edge}
          chosen={name === chosen}
          onPress={() => choose(name)}
        />
      ))}
    </View>
  );
}
