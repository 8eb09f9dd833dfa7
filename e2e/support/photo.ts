import { existsSync } from "node:fs";
import { expect, type Page } from "@playwright/test";

/** The build bundles the photo where it finds the pack. */
export const buildHasPhoto = (): boolean => existsSync("dist/web/assets/assets/photos");

/** The real photo with its credit, or in a build without it the drawing, called a drawing. */
export async function expectBoardPicture(page: Page) {
  const photo = page.getByRole("group", { name: "Photo of the Uno" }).locator("img");
  if (buildHasPhoto()) {
    await expect(photo).toHaveAttribute("src", /board.*\.jpg/);
    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
    await expect(page.getByText("Photo: SparkFun Electronics, CC BY 2.0")).toBeVisible();
  } else {
    await expect(page.getByRole("group", { name: "Drawing of the Uno" })).toBeVisible();
    await expect(page.getByText("A drawing, seen from above")).toBeVisible();
    await expect(page.getByText(/Photo/)).toHaveCount(0);
  }
}
