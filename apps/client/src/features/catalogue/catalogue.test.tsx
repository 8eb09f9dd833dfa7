import { render } from "@testing-library/react-native";
import { COMPONENTS } from "@uno/content/components/catalogue";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { PartPicture } from "@/features/parts/components/PartPicture";
import { DRAWINGS } from "@/features/parts/drawings/drawings";

test("every part has a drawing that the native renderer accepts", () => {
  expect(Object.keys(DRAWINGS).sort()).toEqual(COMPONENTS.map(({ id }) => id).sort());
  for (const { id, atWork } of COMPONENTS) {
    const picture = render(<PartPicture defId={id} view={atWork} width={100} height={100} />);
    expect(JSON.stringify(picture.toJSON())).not.toMatch(/NaN|undefined/);
    picture.unmount();
  }
});

test("without the photo pack, the breadboard's first picture is called a drawing", async () => {
  renderRouter("./apps/client/src/app", { initialUrl: "/catalogue/breadboard" });
  fireEvent(await screen.findByTestId("carousel"), "layout", {
    nativeEvent: { layout: { width: 360 } },
  });
  expect(screen.getByRole("img", { name: "Drawing: Breadboard" })).toBeTruthy();
  expect(screen.queryByText(/Photo:/)).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Next picture" }));
  expect(screen.getByRole("img", { name: "Example wiring: Breadboard" })).toBeTruthy();
});
