import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from "react";
import { camera, useView } from "@/features/canvas/stores/cameraStore";

const CORNER: CSSProperties = { position: "absolute", left: 0, top: 0, transformOrigin: "0 0" };
const LISTENER_ID = 1;

/**
 * Its children are laid out in canvas units, and the camera moves them. The browser draws them at
 * the zoom where the camera last rested, and in between only slides and stretches that picture.
 */
export function World({ children }: { children: ReactNode }): ReactNode {
  const picture = useRef<HTMLDivElement>(null);
  const drawnAt = useView(({ rested }) => rested.scale);
  useLayoutEffect(() => {
    const follow = (): void => {
      const { x, y, scale } = camera.get();
      const transform = `translate(${x}px, ${y}px) scale(${scale / drawnAt})`;
      picture.current?.style.setProperty("transform", transform);
    };
    follow();
    camera.addListener(LISTENER_ID, follow);
    return () => camera.removeListener(LISTENER_ID);
  }, [drawnAt]);
  return (
    <div ref={picture} style={{ ...CORNER, willChange: "transform" }}>
      <div style={{ ...CORNER, transform: `scale(${drawnAt})` }}>{children}</div>
    </div>
  );
}
