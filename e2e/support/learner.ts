import { expect } from "@playwright/test";
import type { App } from "./app";

const PATIENCE_MS = 30_000;
const DIAL_DEGREES = 270;

type Move = [instruction: RegExp, act: (words: string[], text: string) => Promise<unknown>];

/** Knows no exercise: it reads the guide's sentence, looks for the rings, and does as it is told. */
export class Learner {
  constructor(private readonly app: App) {}

  get guide() {
    return this.app.page.getByTestId("exercise-guide");
  }

  get instruction() {
    return this.app.page.getByTestId("guide-text");
  }

  get rings() {
    return this.app.page.getByTestId(/^ring:/);
  }

  async open(title: string) {
    await this.app.page.goto("/learn");
    await this.app.press(this.app.page.getByText(title, { exact: true }));
    await expect(this.guide).toBeVisible();
  }

  /** Follows the guide until it says this. */
  async followUntil(end: RegExp = /^Well done/) {
    const { height } = await this.app.canvas.boxOf(this.guide);
    for (let words = await this.read(); !end.test(words); words = await this.read()) {
      expect((await this.guide.boundingBox())?.height).toBe(height);
      const text = words.split("\n")[0];
      const move = this.moves.find(([instruction]) => instruction.test(text));
      if (!move) throw new Error(`A learner would not know what to do: ${text}`);
      await move[1](text.match(move[0])?.slice(1) ?? [], words);
      await expect.poll(() => this.read(), { timeout: PATIENCE_MS }).not.toBe(words);
    }
  }

  private read() {
    return this.guide.evaluate((guide) =>
      [...guide.querySelectorAll("[data-testid^=guide-]")].map((it) => it.textContent).join("\n"),
    );
  }

  /** The ringed pins, in the order of the sentence. */
  private async ringedPins() {
    if (!this.app.touch) await this.app.page.mouse.move(0, 0);
    await expect(this.rings).toHaveCount(2);
    const ids = await this.rings.evaluateAll((rings) =>
      rings.map((it) => it.getAttribute("data-testid")),
    );
    return ids.map((id) => this.app.canvas.pin(id?.replace("ring:", "") ?? ""));
  }

  /** The guide must have opened the code panel. */
  private async edit(change: (code: string) => string) {
    const field = this.app.page.getByTestId("code-input");
    await field.fill(change(await field.inputValue()));
  }

  private async lookAt(defId: string) {
    const part = this.app.page.getByTestId(new RegExp(`^part:${defId}:`));
    return (await part.getAttribute("data-testid"))?.split(":")[2] ?? "";
  }

  private async stepOn(words: string) {
    for (let taps = 0; taps < 12 && (await this.read()) === words; taps++)
      await this.app.pressButton("Step");
  }

  private readonly moves: Move[] = [
    [/Tap Add/, () => this.app.press(this.guide.getByRole("button", { name: /^Add / }))],
    [
      /^Make a wire/,
      async () => {
        for (const pin of await this.ringedPins()) await this.app.canvas.tap(pin);
      },
    ],
    [
      /^Drag the LED/,
      async () => {
        const { canvas } = this.app;
        const [leg, hole] = await Promise.all(
          (await this.ringedPins()).map((pin) => canvas.spotOf(pin)),
        );
        const body = await canvas.spotOf(canvas.part(await this.lookAt("led")));
        await canvas.drag(body, { x: body.x + hole.x - leg.x, y: body.y + hole.y - leg.y });
      },
    ],
    [
      /change (.+) to your name/,
      async ([old]) => {
        await this.edit((code) => code.replace(old, "Ada"));
        await this.app.pressButton("Check");
      },
    ],
    [
      /change (.+) to (.+?)(?: too)?\.$/,
      ([old, fresh]) => this.edit((code) => code.replace(old, fresh)),
    ],
    [
      /missing (.) at the end of line (\d+)/,
      ([sign, line]) =>
        this.edit((code) =>
          code
            .split("\n")
            .map((text, index) => (index + 1 === Number(line) ? text + sign : text))
            .join("\n"),
        ),
    ],
    [/empty line.* type (.+)/, ([line]) => this.edit((code) => code.replace(/^ +$/m, line))],
    [/Tap Step/, (_, words) => this.stepOn(words)],
    [/Tap (Run|Check)/, ([name]) => this.app.pressButton(name)],
    [
      /^Tap the middle of the button/,
      async () => this.app.canvas.tap(this.app.canvas.part(await this.lookAt("button"))),
    ],
    [
      /^Hold the button/,
      async () => {
        const { canvas, page } = this.app;
        await canvas.down(canvas.part(await this.lookAt("button")));
        await expect(page.getByTestId(/^part:led:/)).toHaveAccessibleName(/: on$/);
        await canvas.up();
      },
    ],
    [
      /^Turn the knob all the way up/,
      async () => this.app.canvas.turn(await this.lookAt("knob"), DIAL_DEGREES + 15),
    ],
    [
      /^Turn the knob back to about 500/,
      async () => this.app.canvas.turn(await this.lookAt("knob"), -DIAL_DEGREES / 2),
    ],
    [/^Watch /, async () => {}],
  ];
}
