/** A rectangle in fractions of the photo. The board lies at an angle, so some are turned. */
export interface Area {
  x: number;
  y: number;
  w: number;
  h: number;
  /** Clockwise degrees about its centre. */
  turn?: number;
}

type Centre = [x: number, y: number];

/** How the board's long edges lie in the photo. */
const TILT = -33;
const HOLE = 0.025;

const around = ([x, y]: Centre, w: number, h: number, turn = TILT): Area => ({
  x: x - w / 2,
  y: y - h / 2,
  w,
  h,
  turn,
});

/** A header's holes, evenly spaced from the first to the last. */
function holes(pins: string, [x1, y1]: Centre, [x2, y2]: Centre): Record<string, Area> {
  const ids = pins.split(" ");
  return Object.fromEntries(
    ids.map((id, index) => {
      const share = index / (ids.length - 1);
      return [id, around([x1 + (x2 - x1) * share, y1 + (y2 - y1) * share], HOLE, HOLE + 0.008)];
    }),
  );
}

/** Where each pin, by its id, and each notable part lies on the photo of the board. */
export const PHOTO_SPOTS: Record<string, Area> = {
  ...holes("SCL SDA AREF GND1 D13 D12 D11 D10 D9 D8", [0.2135, 0.3505], [0.409, 0.2295]),
  ...holes("D7 D6 D5 D4 D3 D2 D1 D0", [0.441, 0.2095], [0.585, 0.12]),
  ...holes("NC IOREF RESET 3V3 5V GND2 GND3 VIN", [0.645, 0.611], [0.798, 0.508]),
  ...holes("A0 A1 A2 A3 A4 A5", [0.833, 0.477], [0.938, 0.403]),
  digitalHeaderHigh: around([0.317, 0.3], 0.26, 0.058),
  digitalHeaderLow: around([0.52, 0.177], 0.205, 0.062),
  powerHeader: around([0.728, 0.573], 0.22, 0.07),
  analogHeader: around([0.89, 0.452], 0.165, 0.068),
  usb: around([0.157, 0.54], 0.2, 0.185),
  powerJack: around([0.4, 0.74], 0.18, 0.15),
  resetButton: around([0.112, 0.458], 0.068, 0.036),
  microcontroller: around([0.666, 0.5], 0.072, 0.066),
  usbChip: around([0.342, 0.507], 0.066, 0.058),
  crystal: around([0.397, 0.557], 0.12, 0.058),
  regulator: around([0.36, 0.668], 0.07, 0.05),
  capacitors: around([0.546, 0.638], 0.16, 0.095),
  icsp: around([0.756, 0.28], 0.085, 0.115, 0),
  ledL: around([0.354, 0.418], 0.04, 0.026),
  ledTx: around([0.392, 0.451], 0.04, 0.022),
  ledRx: around([0.41, 0.468], 0.04, 0.022),
  ledOn: around([0.645, 0.288], 0.042, 0.028),
};
