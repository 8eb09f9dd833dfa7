import type { Circuit, PlacedComponent } from "@uno/circuit/model";
import { findFault } from "@uno/simulator/electronics/check";
import { createElectronics } from "@uno/simulator/electronics/create";
import { Drive } from "@uno/simulator/electronics/electronics";
import {
  BREADBOARD,
  BUTTON,
  desk,
  LED,
  ledCircuit,
  part,
  pluggedIn,
  resistor,
} from "@uno/simulator/electronics/testing/desk";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const R = resistor("r", 220);
const KNOB = part("k", "knob", { knobValue: 500 });
const BATTERY = part("bat", "battery");
const MOTOR = part("m", "dc-motor");
const NPN = part("q", "npn");
const SONAR = part("s", "ultrasonic");
const OUTPUTS = { outputs: (1 << 12) | (1 << 13), reads: 0 };

/** In each row the last wire completes the fault. */
const FAULTS: [code: string, parts: PlacedComponent[], ...wires: string[]][] = [
  ["selfWire", [], "D2 D2"],
  ["duplicateWire", [R], "D2 r.1", "r.1 D2"],
  ["short", [], "5V GND1"],
  ["short", [], "GND3 3V3"],
  ["short", [], "3V3 5V"],
  ["short", [], "VIN GND2"],
  ["short", [BREADBOARD], "5V bb.a1", "GND2 bb.e1"],
  ["short", [BREADBOARD], "5V bb.tp1", "bb.tp25 bb.j4", "GND2 bb.bn1", "bb.f4 bb.bn9"],
  ["shortWhenClosed", [BUTTON], "5V btn.1a", "btn.2b GND1"],
  ["shortWhenTurned", [KNOB], "k.GND GND1", "k.OUT 5V"],
  ["batteryShort", [BATTERY], "bat.POS bat.NEG"],
  ["batteryOnSupply", [BATTERY], "bat.NEG GND1", "bat.POS 5V"],
  ["pinOverVoltage", [BATTERY], "bat.NEG GND1", "bat.POS A0"],
  ["ledNoResistor", [LED], "D7 led.A", "led.K GND1"],
  ["ledNoResistor", [LED], "led.K GND1", "led.A A3"],
  ["ledNoResistor", [LED], "5V led.A", "led.K D7"],
  ["ledNoResistor", [LED], "3V3 led.A", "led.K GND1"],
  ["ledNoResistor", [LED], "D6 led.A", "led.K D7"],
  ["ledNoResistor", [LED, BATTERY], "bat.POS led.A", "led.K bat.NEG"],
  ["ledNoResistor", [LED, BUTTON], "5V btn.1a", "led.K GND1", "btn.2a led.A"],
  ["ledNoResistor", [LED, part("two", "led")], "D7 led.A", "led.K two.A", "two.K GND1"],
  ["ledNoResistor", [LED, NPN], "5V led.A", "led.K q.C", "q.E GND1"],
  ["ledResistorBypassed", [LED, R], "D7 r.1", "r.2 led.A", "led.K GND1", "r.1 r.2"],
  ["ledOnKnob", [LED, KNOB], "k.VCC 5V", "k.OUT led.A", "led.K GND1"],
  ["ledOverCurrent", [LED, resistor("r", 22)], "D7 r.1", "r.2 led.A", "led.K GND1"],
  ["baseNoResistor", [NPN], "q.E GND1", "D13 q.B"],
  ["outputsJoined", [], "D12 D13"],
  ["outputsJoined", [SONAR], "s.ECHO D13"],
  ["outputOnSupply", [], "D13 GND1"],
  ["outputOnSupply", [], "5V D12"],
  ["outputOnSupply", [SONAR], "s.ECHO 5V"],
  ["supplyReversed", [SONAR], "s.VCC GND1", "s.GND 5V"],
  ["supplyTooHigh", [part("rfid", "rfid")], "rfid.VCC 5V"],
  ["supplyTooHigh", [SONAR, BATTERY], "s.VCC bat.POS", "s.GND bat.NEG"],
  ["loadOnPin", [MOTOR], "m.PLUS D7", "m.MINUS GND1"],
  ["loadOnPin", [MOTOR], "m.PLUS D7", "m.MINUS 5V"],
  ["partOverheats", [resistor("r", 10)], "5V r.1", "r.2 GND1"],
];

describe("a fault", () => {
  it.each(FAULTS.map(([code, parts, ...wires]) => ({ code, parts, wires })))(
    "$code comes with the last of $wires, and blames it",
    ({ code, parts, wires }) => {
      expect(findFault(desk(parts, ...wires.slice(0, -1)), OUTPUTS)).toBeNull();
      expect(findFault(desk(parts, ...wires), OUTPUTS)).toMatchObject({
        code,
        blame: { wireId: wires.at(-1) },
      });
    },
  );

  it("blames the newest wire of its path, not a newer one beside it", () => {
    const circuit = desk([LED, BUTTON], "led.K GND1", "D13 led.A", "btn.1a GND1", "btn.2a D2");
    expect(findFault(circuit)?.blame).toEqual({ wireId: "D13 led.A" });
  });

  it("unplugs a part where no wire is in its path", () => {
    const battery = pluggedIn(BATTERY, 1, 20, 0);
    const leds = [pluggedIn(LED, 1, 10, 50), pluggedIn(part("two", "led"), 3, 10, 50)];
    expect(findFault(desk([BREADBOARD, battery, ...leds]))).toMatchObject({
      code: "ledNoResistor",
      blame: { uid: "two" },
    });
  });

  it("spares an LED whose voltage the sketch only measures", () => {
    const circuit = desk([LED, R], "5V r.1", "r.2 led.A", "led.K GND1", "A0 led.A");
    expect(findFault(circuit, { outputs: 0, reads: 1 << 14 })).toBeNull();
  });

  it("says how much current an LED would get", () => {
    expect(findFault(ledCircuit(22))?.values?.milliamps).toBe(56);
  });
});

describe("a fault while running", () => {
  it("comes when the second of two joined pins is made an output, and goes with the wire", () => {
    const electronics = createElectronics(desk([], "D2 D3"));
    electronics.drive(2, Drive.Low, 0, 1);
    expect(electronics.fault).toBeNull();
    electronics.drive(3, Drive.Low, 0, 2);
    expect(electronics.fault).toMatchObject({ code: "outputsJoined", blame: { wireId: "D2 D3" } });
    electronics.setCircuit(desk([]), 0);
    expect(electronics.fault).toBeNull();
  });

  it("comes when a button shorts a HIGH output, and goes when it is let go", () => {
    const electronics = createElectronics(desk([BUTTON], "D2 btn.1a", "btn.2a GND1"));
    electronics.drive(2, Drive.High, 0, 1);
    electronics.setControl("btn", "pressed", 1, 0);
    expect(electronics.fault).toMatchObject({
      code: "pinOverload",
      blame: { wireId: "btn.2a GND1" },
    });
    electronics.setControl("btn", "pressed", 0, 0);
    expect(electronics.fault).toBeNull();
  });

  it("comes when the resistor is made too small, also under PWM", () => {
    const electronics = createElectronics(ledCircuit(220));
    electronics.pwm(13, 0.1, 0, 1);
    electronics.setCircuit(ledCircuit(10), 0);
    expect(electronics.fault?.code).toBe("ledOverCurrent");
  });
});

/** Sound building blocks. `#` stands for the block's number, and `@` for its own pin. */
const BLOCKS: { parts: PlacedComponent[]; wires: string[]; output?: true }[] = [
  { parts: [LED, R], wires: ["@ r#.1", "r#.2 led#.A", "led#.K -"], output: true },
  { parts: [LED, R], wires: ["@ led#.A", "led#.K r#.2", "r#.1 -"], output: true },
  { parts: [LED, R], wires: ["+ led#.A", "led#.K r#.1", "r#.2 @"], output: true },
  { parts: [BUTTON], wires: ["@ btn#.1a", "btn#.2b -"] },
  {
    parts: [BUTTON, resistor("r", 10_000)],
    wires: ["+ btn#.1a", "btn#.2b @", "btn#.2a r#.1", "r#.2 -"],
  },
  { parts: [KNOB], wires: ["k#.VCC +", "k#.GND -", "k#.OUT @"] },
  {
    parts: [KNOB, LED, R],
    wires: ["k#.VCC +", "k#.GND -", "k#.OUT r#.1", "r#.2 led#.A", "led#.K -"],
  },
  { parts: [SONAR], wires: ["s#.VCC +", "s#.GND -", "s#.ECHO @"] },
  {
    parts: [MOTOR, NPN, resistor("r", 1000), part("d", "diode"), BATTERY],
    wires: [
      "@ r#.1",
      "r#.2 q#.B",
      "q#.E -",
      "q#.C m#.MINUS",
      "m#.PLUS bat#.POS",
      "bat#.NEG -",
      "d#.A m#.MINUS",
      "d#.K m#.PLUS",
    ],
    output: true,
  },
];

function assemble(blocks: typeof BLOCKS): { circuit: Circuit; outputs: number } {
  const parts = blocks.flatMap((block, at) =>
    block.parts.map((placed) => ({ ...placed, uid: placed.uid + at })),
  );
  let hole = 1;
  const wires = blocks.flatMap((block, at) =>
    block.wires.map((wire) =>
      wire
        .replaceAll("#", `${at}`)
        .replace("@", `D${at + 2}`)
        .replace("+", () => `bb.tp${++hole}`)
        .replace("-", () => `bb.tn${++hole}`),
    ),
  );
  const outputs = blocks.reduce((pins, { output }, at) => (output ? pins | (4 << at) : pins), 0);
  return { circuit: desk([BREADBOARD, ...parts], "5V bb.tp1", "GND2 bb.tn1", ...wires), outputs };
}

it("finds no fault in a sound circuit, in whatever order it is wired", () => {
  const wirings = fc
    .array(fc.constantFrom(...BLOCKS), { minLength: 1, maxLength: 5 })
    .map(assemble)
    .chain((built) => {
      const { wires } = built.circuit;
      return fc
        .shuffledSubarray(wires, { minLength: wires.length })
        .map((order) => ({ ...built, order }));
    });
  fc.assert(
    fc.property(wirings, ({ circuit, outputs, order }) => {
      for (let count = 0; count <= order.length; count++) {
        expect(
          findFault({ ...circuit, wires: order.slice(0, count) }, { outputs, reads: 0 }),
        ).toBeNull();
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
