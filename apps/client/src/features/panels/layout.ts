import { formFactorOf, isSideways, type WindowSize } from "@/lib/useFormFactor";

/**
 * Where the panels go: under the circuit, or beside it. On a phone on its side, the lesson and the
 * alerts go beside it too.
 */
export type Layout = "stacked" | "beside" | "sideways";

export function layoutOf(size: WindowSize): Layout {
  if (isSideways(size)) return "sideways";
  const formFactor = formFactorOf(size.width);
  const isWide = formFactor === "desktop" || (formFactor === "tablet" && size.width > size.height);
  return isWide ? "beside" : "stacked";
}
