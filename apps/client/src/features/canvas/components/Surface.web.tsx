import type { CSSProperties, ReactNode } from "react";
import type { SurfaceProps } from "@/features/canvas/components/surfaceProps";

const STYLE: CSSProperties = {
  position: "absolute",
  left: 0,
  top: 0,
  overflow: "visible",
  pointerEvents: "none",
  // A changing number would be searched for each of the font's many ligatures.
  fontVariantLigatures: "none",
};

/** A browser draws only what is in view, and sharply at any zoom. */
export function Surface({ children }: SurfaceProps): ReactNode {
  return (
    <svg aria-hidden="true" width={1} height={1} style={STYLE}>
      {children}
    </svg>
  );
}
