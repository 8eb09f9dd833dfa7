import { dice } from "@testing/dice";
import { type Circuit, pinRef } from "@uno/circuit/model";
import { desk, part } from "@uno/simulator/electronics/testing/desk";
import type { PartDefinition } from "@uno/simulator/parts/definition";
import { definitionOf } from "@uno/simulator/parts/registry";

/** Parts of these kinds and the board, wired at random. Most modules get their supply. */
export function tangle(
  seed: number,
  kinds: PartDefinition[],
  partCount: number,
  wireCount: number,
): Circuit {
  const roll = dice(seed);
  const parts = Array.from({ length: partCount }, (_, at) =>
    part(`p${at}`, kinds[roll(kinds.length)].id, {
      resistanceOhm: 10 ** roll(8),
      knobValue: roll(3) * 512,
    }),
  );
  const { components } = desk(parts);
  const anyPin = (): string => {
    const { uid, defId } = components[roll(4) === 0 ? 0 : roll(components.length)];
    const pins = definitionOf(defId)?.shape.pins ?? [];
    return pinRef(uid, pins[roll(pins.length)].id);
  };
  const supplies = parts.flatMap(({ uid, defId }) => {
    const supply = definitionOf(defId)?.model.supply;
    return supply && roll(3) > 0 ? [`${uid}.${supply.plus} 5V`, `${uid}.${supply.minus} GND1`] : [];
  });
  return desk(
    parts,
    ...supplies,
    ...Array.from({ length: wireCount }, () => `${anyPin()} ${anyPin()}`),
  );
}
