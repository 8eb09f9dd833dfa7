import { render, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { NoticeHost } from "@/components/NoticeHost";

test("a notice shows above the keyboard", () => {
  const keyboard = { isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(keyboard as never));
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 24, left: 0 }}>
      <NoticeHost />
    </SafeAreaInsetsContext>,
  );
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(keyboard.height);
});
