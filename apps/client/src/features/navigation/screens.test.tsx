import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

const start = (initialUrl) => renderRouter("./apps/client/src/app", { initialUrl });

test("the tabs lead to their screens", async () => {
  start("/tools");
  fireEvent.press(await screen.findByRole("tab", { name: "Workbench" }));
  fireEvent.press(await screen.findByText("Projects"));
  fireEvent.press(await screen.findByRole("button", { name: "Build it for real" }));
  expect(await screen.findByText("1 × USB cable")).toBeTruthy();
});

test.each([
  ["/", "Tutorial"],
  ["/tasks", /0\/10/],
  ["/tasks/1.3", "Open on workbench"],
  ["/catalogue", /54 parts/],
  ["/catalogue/led", "Open on workbench"],
  ["/tools", "Resistor calculator"],
  ["/tools/legend", /AREF/],
  ["/tools/calculator", "150 Ω"],
  ["/tools/settings", "Reset all progress"],
  ["/nowhere", "Back to the start"],
])("%s shows %s", async (url, text) => {
  start(url);
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText("Something went wrong")).toBeNull();
});
