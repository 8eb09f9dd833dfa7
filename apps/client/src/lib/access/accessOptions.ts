/** How a spot of the canvas is worked without a pointer. */
export interface Access {
  /** Enter, Space or a screen reader's double tap. */
  activate?(): void;
  /** A screen reader's swipe up or down. */
  adjust?(direction: 1 | -1): void;
  /** True if the key was used. */
  keyDown?(key: string, shift: boolean): boolean;
  keyUp?(key: string): void;
  /** The keyboard's focus has arrived. */
  enter?(): void;
  leave?(): void;
}
