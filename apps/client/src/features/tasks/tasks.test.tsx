import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

test("a task opens from its level, and Verify lists what is missing", async () => {
  renderRouter("./apps/client/src/app", { initialUrl: "/tasks" });
  fireEvent.press(await screen.findByTestId("level:1"));
  fireEvent.press(await screen.findByTestId("task:1.1"));
  fireEvent.press(await screen.findByRole("button", { name: "Open on workbench" }));
  fireEvent.press(await screen.findByRole("button", { name: "Verify" }));
  const missing = await screen.findAllByText(
    "This part is not on the workbench yet.",
    {},
    { timeout: 20_000 },
  );
  expect(missing).toHaveLength(2);
});
