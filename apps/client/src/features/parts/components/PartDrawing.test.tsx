import { render, screen } from "@testing-library/react-native";
import { PartPicture } from "@/features/parts/components/PartPicture";

const moved = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === "RNSVGGroup" && props.matrix);

// On iOS, react-native-svg ignores a matrix that is taken away.
test.each([
  ["tilt-switch", { on: true }],
  ["rfid", { card: 0 }],
  ["rfid", { card: 1 }],
])("what moves in %s at %j is told to move back", (defId, view) => {
  const picture = { defId, width: 100, height: 100 };
  render(<PartPicture {...picture} view={view as never} />);
  const count = moved().length;
  expect(count).toBeGreaterThan(0);
  screen.rerender(<PartPicture {...picture} />);
  expect(moved()).toHaveLength(count);
});
