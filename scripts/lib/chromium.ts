import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Playwright's launch options for the Chromium in $CHROMIUM or on PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const { CHROMIUM, PATH = "" } = process.env;
  const onPath = PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = (CHROMIUM ? [CHROMIUM] : onPath).find(existsSync);
  if (!executablePath) {
    throw new Error(
      "The browser tests need Chromium or Chrome. Install it (Debian, Ubuntu: apt install chromium; " +
        "others: https://www.chromium.org/getting-involved/download-chromium/), " +
        "then put it on PATH or set CHROMIUM to the program's full path.",
    );
  }
  return { executablePath, args: ["--disable-quic"] };
}
