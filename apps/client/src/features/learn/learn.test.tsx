import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

test("an exercise opens from the list, and its guide follows the circuit", async () => {
  renderRouter("./apps/client/src/app", { initialUrl: "/learn" });
  fireEvent.press(await screen.findByText("Your first LED"));
  fireEvent.press(await screen.findByRole("button", { name: "Add LED" }));
  fireEvent.press(await screen.findByRole("button", { name: "Add Resistor" }));
  expect(await screen.findByText("Make a wire: tap Pin 13, then Resistor leg 1.")).toBeTruthy();
});

test("the legend marks what a search finds", async () => {
  renderRouter("./apps/client/src/app", { initialUrl: "/tools/legend" });
  fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), "aref");
  fireEvent(screen.getByLabelText(/of the Uno$/), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(screen.getByTestId("mark:AREF", { includeHiddenElements: true })).toBeTruthy();
});
