import { CARD_UIDS, type MifareCard } from "@uno/simulator/parts/data/mifare-card";
import { definePart, type Part } from "@uno/simulator/parts/definition";
import { GND, moduleShape, moduleSupply } from "@uno/simulator/parts/module";

/** The controls that present each card. */
const PRESENT = ["card", "tag"];
/** A tap on the screen is over far sooner than a hand takes a card away. */
const LINGER_MICROS = 800_000;

export interface RfidState {
  cards: MifareCard[];
  /** The card that was presented last, and when it leaves once its button is let go. */
  presented: number;
  leavesAt: number;
  /** How far the talk with that card has come. */
  phase: "idle" | "ready" | "selected" | "halted";
  openSector: number | null;
  /** The reader expects encrypted talk, and so cannot hear a new card. */
  encrypted: boolean;
  antennaOn: boolean;
}

export interface RfidView {
  powered: boolean;
  /** Which card lies on the reader: 0 is the white card, and 1 the key fob. */
  card: number | null;
}

export function cardInField(part: Part<RfidState>): MifareCard | null {
  const { cards, presented, leavesAt } = part.state;
  return part.control(PRESENT[presented]) === 1 || part.now < leavesAt ? cards[presented] : null;
}

/** The hand stays a little longer, as it does while a card is being read. */
export function keepCard(part: Part<RfidState>): void {
  part.state.leavesAt = part.now + LINGER_MICROS;
}

/** An RC522 module with the card and key fob that it is sold with. */
export const rfid = definePart<RfidState, RfidView>({
  id: "rfid",
  shape: moduleShape(190, 150, [
    ["SDA", "digital"],
    ["SCK", "digital"],
    ["MOSI", "digital"],
    ["MISO", "digital"],
    ["IRQ", "digital"],
    GND,
    ["RST", "digital"],
    ["VCC", "power", "3.3V"],
  ]),
  controls: [
    {
      id: "card",
      kind: "press",
      initial: 0,
      labelled: true,
      area: { x: 0, y: 20, width: 40, height: 70 },
    },
    {
      id: "tag",
      kind: "press",
      initial: 0,
      area: { x: 150, y: 20, width: 40, height: 70 },
    },
  ],
  model: {
    supply: moduleSupply(2.5, 26, 3.7),
    elements: [{ kind: "resistor", from: "VCC", to: "RST", ohm: 10_000 }],
    initialState: () => ({
      cards: CARD_UIDS.map((uid) => ({ uid, written: {} })),
      presented: 0,
      leavesAt: 0,
      phase: "idle",
      openSector: null,
      encrypted: false,
      antennaOn: false,
    }),
    onControl(part, id) {
      if (part.control(id) === 0) return;
      keepCard(part);
      Object.assign(part.state, {
        presented: PRESENT.indexOf(id),
        phase: "idle",
        openSector: null,
      });
    },
    view: (part) => ({
      powered: part.powered,
      card: cardInField(part) ? part.state.presented : null,
    }),
  },
});
