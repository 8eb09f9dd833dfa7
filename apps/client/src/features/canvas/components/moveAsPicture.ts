const NEVER_MS = 1e12;

/**
 * Has a browser move its last picture of an element, which is quick but blurs after a zoom.
 * Returns how to end that.
 */
export function moveAsPicture(element: HTMLElement): () => void {
  element.style.willChange = "transform";
  // Chromium sorts the whole page into layers at each move, unless the element awaits an animation.
  const awaited = element.animate({ transform: ["none", "none"] }, { delay: NEVER_MS });
  return () => {
    element.style.willChange = "";
    awaited.cancel();
  };
}
