import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform, StyleSheet, TextInput } from "react-native";
import { CodePanel } from "@/features/code/components/CodePanel";
import { projectActions, projectStore } from "@/features/projects/stores/projectStore";

const code = () => projectStore.getState().project.code;

async function open(text: string, caret: number) {
  await act(() => projectActions.restore());
  act(() => projectActions.setCode(text));
  render(<CodePanel />);
  const input = screen.getByTestId("code-input");
  fireEvent(input, "focus");
  reportCaret(caret);
  return input;
}

function reportCaret(caret: number): void {
  const selection = { start: caret, end: caret };
  fireEvent(screen.getByTestId("code-input"), "selectionChange", { nativeEvent: { selection } });
}

const nextFrame = () => act(() => jest.advanceTimersByTime(20));

// React Native's own mock of the field lacks this method.
const setSelection = jest.fn();
Object.assign(TextInput.prototype, { setSelection });

beforeEach(() => jest.useFakeTimers());

test("the native field indents, takes symbols from the row, and undoes", async () => {
  const input = await open("void loop() {", 13);
  expect(input.props.autoCorrect).toBe(false);

  fireEvent.changeText(input, "void loop() {\n");
  expect(code()).toBe("void loop() {\n  ");
  expect(setSelection).not.toHaveBeenCalled();
  nextFrame();
  expect(setSelection).toHaveBeenLastCalledWith(16, 16);
  fireEvent.press(screen.getByRole("button", { name: "Type }" }));
  expect(code()).toBe("void loop() {\n}");
  fireEvent.press(screen.getByRole("button", { name: "Undo typing" }));
  expect(code()).toBe("void loop() {\n  ");
});

test("a symbol follows the new indent, though the field last reported the caret before it", async () => {
  const input = await open("void loop() {", 13);
  fireEvent.changeText(input, "void loop() {\n");
  reportCaret(14);
  nextFrame();
  fireEvent.press(screen.getByRole("button", { name: "Type (" }));
  expect(code()).toBe("void loop() {\n  (");
});

(Platform.OS === "android" ? test : test.skip)(
  "a line is as high as its number where a point is no whole count of pixels",
  async () => {
    const density = 2.625;
    jest.spyOn(PixelRatio, "get").mockReturnValue(density);
    const input = await open("void loop() {}", 0);
    const drawn = Math.ceil(StyleSheet.flatten(input.props.style).lineHeight * density);
    const row = StyleSheet.flatten(screen.getByTestId("gutter:1").props.style);
    expect(row.height * density).toBeCloseTo(drawn);
  },
);

test("Check marks the line of a mistake and explains it", async () => {
  await open("void setup() {\n  delay(1)\n}\nvoid loop() {}", 0);
  fireEvent.press(screen.getByRole("button", { name: "Check" }));
  expect(screen.getByTestId("error-line:2")).toBeTruthy();
  expect(screen.getByText(/Type ; after it/)).toBeTruthy();
});
