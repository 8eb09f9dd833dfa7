import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

test("the tabs lead to their screens", async () => {
  renderRouter("./apps/client/src/app", { initialUrl: "/tools" });
  fireEvent.press(await screen.findByRole("tab", { name: "Workbench" }));
  expect(await screen.findByRole("button", { name: "Reset circuit" })).toBeTruthy();
});
