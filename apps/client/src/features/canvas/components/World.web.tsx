import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from "react";
import { camera, useView } from "@/features/canvas/stores/cameraStore";

const CORNER: CSSProperties = { position: "absolute", left: 0, top: 0, transformOrigin: "0 0" };
const LISTENER_ID = 1;

/** Its children are laid out in canvas units, and the camera moves them. */
export function World({ children }: { children: ReactNode }): ReactNode {
  const world = useRef<HTMLDivElement>(null);
  const restedScale = useView(({ rested }) => rested.scale);
  useLayoutEffect(() => {
    const follow = (): void => {
      const { x, y, scale } = camera.get();
      world.current?.style.setProperty(
        "transform",
        `translate3d(${x}px, ${y}px, 0) scale(${scale})`,
      );
      // With this hint the browser stretches its last picture: quick during a zoom, but blurred after.
      world.current?.style.setProperty("will-change", scale === restedScale ? "auto" : "transform");
    };
    follow();
    camera.addListener(LISTENER_ID, follow);
    return () => camera.removeListener(LISTENER_ID);
  }, [restedScale]);
  return (
    <div ref={world} style={CORNER}>
      {children}
    </div>
  );
}
