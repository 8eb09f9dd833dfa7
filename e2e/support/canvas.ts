import { type CDPSession, expect, type Locator } from "@playwright/test";
import type { App } from "./app";

export interface Spot {
  x: number;
  y: number;
}

type Place = Spot | Locator;

const LONG_PRESS_MS = 900;

/** Works the workbench's canvas by mouse, or by real touch events where the app runs on a phone. */
export class Canvas {
  private session?: CDPSession;
  private readonly touches = new Map<number, Spot>();

  constructor(private readonly app: App) {}

  get area() {
    return this.app.page.getByTestId("canvas");
  }

  get wires() {
    return this.app.page.getByTestId(/^wire:/);
  }

  get parts() {
    return this.app.page.getByTestId(/^part:/);
  }

  part(uid: string) {
    return this.app.page.getByTestId(new RegExp(`^part:[^:]+:${uid}$`));
  }

  pin(ref: string) {
    return this.app.page.getByTestId(`pin:${ref}`);
  }

  dial(uid: string) {
    return this.app.page.getByTestId(`dial:${uid}`);
  }

  /** A button, switch or slider, by "uid.control". */
  control(ref: string) {
    return this.app.page.getByTestId(`control:${ref}`);
  }

  /** Waits until the camera stands still. */
  async boxOf(target: Locator) {
    let box = await target.boundingBox();
    await expect
      .poll(async () => {
        const before = JSON.stringify(box);
        await this.frames(3);
        box = await target.boundingBox();
        return JSON.stringify(box) === before;
      })
      .toBe(true);
    if (!box) throw new Error(`${target} is not on the screen`);
    return box;
  }

  async spotOf(place: Place): Promise<Spot> {
    if ("x" in place) return place;
    const { x, y, width, height } = await this.boxOf(place);
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Picks a part by its name in the picker, and returns its uid. */
  async place(name: string) {
    await this.app.pressButton("Add component");
    const count = await this.parts.count();
    await this.app.press(this.tile(name));
    await expect(this.parts).toHaveCount(count + 1);
    const testId = await this.parts.last().getAttribute("data-testid");
    return testId?.split(":")[2] ?? "";
  }

  tile(name: string) {
    const picker = this.app.page.getByRole("region", { name: "Components" });
    return picker.getByRole("button", { name, exact: true });
  }

  /** Taps two pins, such as "board.D13" and "led1.A". */
  async wire(from: string, to: string) {
    await this.app.press(this.pin(from));
    await this.app.press(this.pin(to));
  }

  async down(place: Place, finger = 0) {
    const spot = await this.spotOf(place);
    if (this.app.touch) return this.touch("touchStart", finger, spot);
    await this.app.page.mouse.move(spot.x, spot.y);
    await this.app.page.mouse.down();
  }

  async move(spot: Spot, finger = 0) {
    if (this.app.touch) await this.touch("touchMove", finger, spot);
    else await this.app.page.mouse.move(spot.x, spot.y);
  }

  async up(finger = 0) {
    if (this.app.touch) await this.touch("touchEnd", finger);
    else await this.app.page.mouse.up();
  }

  async tap(place: Place) {
    const { x, y } = await this.spotOf(place);
    if (this.app.touch) await this.app.page.touchscreen.tap(x, y);
    else await this.app.page.mouse.click(x, y);
  }

  async glide(from: Spot, to: Spot, finger = 0) {
    for (let step = 1; step <= 8; step++) {
      const share = step / 8;
      const spot = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      await this.move(spot, finger);
    }
  }

  async drag(from: Place, to: Place) {
    const [start, end] = [await this.spotOf(from), await this.spotOf(to)];
    await this.down(start);
    await this.glide(start, end);
    await this.up();
  }

  async longPress(place: Place) {
    await this.down(place);
    await this.app.page.waitForTimeout(LONG_PRESS_MS);
    await this.frames(2);
    await this.up();
  }

  /** Clockwise for positive degrees. 270 go from one stop to the other. */
  async turn(uid: string, degrees: number, finger = 0) {
    const { x, y, width } = await this.boxOf(this.dial(uid));
    const onRim = (angle: number): Spot => ({
      x: x + width * (0.5 + 0.4 * Math.sin((angle * Math.PI) / 180)),
      y: y + width * (0.5 - 0.4 * Math.cos((angle * Math.PI) / 180)),
    });
    const steps = Math.ceil(Math.abs(degrees) / 15);
    await this.down(onRim(0), finger);
    for (let step = 1; step <= steps; step++)
      await this.move(onRim((degrees * step) / steps), finger);
    await this.up(finger);
  }

  private async frames(count: number) {
    await this.app.page.evaluate(async (left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);
  }

  private async touch(type: "touchStart" | "touchMove" | "touchEnd", id: number, spot?: Spot) {
    this.session ??= await this.app.page.context().newCDPSession(this.app.page);
    const lifted = this.touches.get(id);
    if (spot) this.touches.set(id, spot);
    else this.touches.delete(id);
    // An end names the fingers that lift, and the others name all that are down.
    const points = !spot && lifted ? [[id, lifted] as const] : [...this.touches];
    const touchPoints = points.map(([finger, { x, y }]) => ({ id: finger, x, y }));
    await this.session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
