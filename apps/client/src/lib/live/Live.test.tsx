import { act, render, screen } from "@testing-library/react-native";
import Svg, { Path } from "react-native-svg";
import { createStore } from "zustand/vanilla";
import { Live } from "@/lib/live/Live";
import { mapped, signalOf } from "@/lib/live/signal";

test("a live shape follows its signal, and its parent is not drawn again", () => {
  const store = createStore(() => ({ length: 1 }));
  const doubled = mapped(
    signalOf(store, ({ length }) => length),
    (length) => 2 * length,
  );
  const Parent = jest.fn(() => (
    <Svg>
      <Live as={Path} value={doubled} draw={(length) => ({ d: `M0 0h${length}` })} testID="line" />
    </Svg>
  ));
  render(<Parent />);
  expect(screen.getByTestId("line").props.d).toBe("M0 0h2");
  act(() => store.setState({ length: 5 }));
  expect(screen.getByTestId("line").props.d).toBe("M0 0h10");
  expect(Parent).toHaveBeenCalledTimes(1);
});
