import { test as base, expect, type Locator, type Page } from "@playwright/test";
import { Canvas } from "./canvas";

/** Drives the app as a learner would: by touch on the phone, by mouse on the desktop. */
export class App {
  readonly canvas = new Canvas(this);

  constructor(
    readonly page: Page,
    readonly touch: boolean,
  ) {}

  press(target: Locator) {
    return this.touch ? target.tap() : target.click();
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.press(this.button(name));
  }

  openTab(name: string) {
    return this.press(this.page.getByRole("tab", { name }));
  }

  async showPanel(name: "Code" | "Serial", open = true) {
    const toggle = this.button(name);
    if ((await toggle.getAttribute("aria-expanded")) !== String(open)) await this.press(toggle);
  }

  async setCode(code: string) {
    await this.showPanel("Code");
    await this.page.getByTestId("code-input").fill(code);
  }

  /** Puts raw records into storage, before the app has started. */
  async seed(records: Record<string, unknown>) {
    await this.page.goto("/metadata.json");
    await this.page.evaluate((entries) => {
      for (const [key, value] of Object.entries(entries)) {
        localStorage.setItem(key, typeof value === "string" ? value : JSON.stringify(value));
      }
    }, records);
  }

  /** Opens the workbench on a saved project: a whole circuit, or parts and pairs of pins to wire. */
  async openProject({
    parts = [],
    wires = [],
    circuit = {
      components: parts.map((part) => ({ props: {}, ...part })),
      wires: wires.map(([fromPin, toPin], index) => ({
        id: `w${index}`,
        fromPin,
        toPin,
        path: [],
      })),
    },
    code = "",
    taskId,
  }: {
    parts?: object[];
    wires?: string[][];
    circuit?: { components: object[]; wires: object[] };
    code?: string;
    taskId?: string;
  }) {
    await this.seed({
      "resume:last": { version: 1, projectId: "seeded" },
      "project:seeded": {
        version: 1,
        id: "seeded",
        kind: taskId ? "task" : "free",
        taskId: taskId ?? null,
        ...circuit,
        code,
        updatedAt: "2027-01-01T00:00:00.000Z",
      },
    });
    await this.page.goto("/workbench");
  }
}

/** Every journey also fails on a page error, and on a request that leaves the app's origin. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, hasTouch, baseURL }, use) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    context.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(request.url());
    });
    await use(new App(page, hasTouch));
    expect(problems).toEqual([]);
  },
});
