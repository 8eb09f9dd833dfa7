import { render, screen } from "@testing-library/react-native";
import { Sheet } from "@/components/Sheet";
import { SafeScreen } from "@/testing/SafeScreen";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const sheets = (hasProjects: boolean, hasFault: boolean) => (
  <SafeScreen>
    {hasProjects && <Sheet title="Projects">{null}</Sheet>}
    {hasFault && (
      <Sheet unasked title="Short circuit">
        {null}
      </Sheet>
    )}
  </SafeScreen>
);

test("a sheet that opens by itself waits for the one that is open", () => {
  render(sheets(true, false));
  screen.rerender(sheets(true, true));
  expect(screen.getByText("Projects")).toBeTruthy();
  expect(screen.queryByText("Short circuit")).toBeNull();
  screen.rerender(sheets(false, true));
  expect(screen.getByText("Short circuit")).toBeTruthy();
});
