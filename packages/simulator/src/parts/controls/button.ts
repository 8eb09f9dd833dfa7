import { contact } from "@uno/simulator/parts/controls/switches";
import { definePart } from "@uno/simulator/parts/definition";

export interface ButtonView {
  pressed: boolean;
}

export const button = definePart<undefined, ButtonView>({
  id: "button",
  shape: {
    width: 40,
    height: 30,
    pins: [
      { id: "1a", label: "1", type: "passive", x: 10, y: 0, exit: "up" },
      { id: "1b", label: "1", type: "passive", x: 10, y: 30, exit: "down" },
      { id: "2a", label: "2", type: "passive", x: 30, y: 0, exit: "up" },
      { id: "2b", label: "2", type: "passive", x: 30, y: 30, exit: "down" },
    ],
    joined: [
      ["1a", "1b"],
      ["2a", "2b"],
    ],
  },
  controls: [
    { id: "pressed", kind: "press", initial: 0, area: { x: 10, y: 5, width: 20, height: 20 } },
  ],
  model: {
    elements: [contact("1a", "2a", "pressed")],
    view: (part) => ({ pressed: part.control("pressed") === 1 }),
  },
});
