import { type CSSProperties, type ReactNode, useLayoutEffect, useRef } from "react";
import { moveAsPicture } from "@/features/canvas/components/moveAsPicture";
import { camera, useView } from "@/features/canvas/stores/cameraStore";

const CORNER: CSSProperties = { position: "absolute", left: 0, top: 0, transformOrigin: "0 0" };
const LISTENER_ID = 1;

/** Its children are laid out in canvas units, and the camera moves them. */
export function World({ children }: { children: ReactNode }): ReactNode {
  const world = useRef<HTMLDivElement>(null);
  const rested = useView((view) => view.rested);
  useLayoutEffect(() => {
    const element = world.current;
    if (!element) return;
    let settle: (() => void) | undefined;
    const follow = (): void => {
      const { x, y, scale } = camera.get();
      element.style.transform = `translate3d(${x}px, ${y}px, 0) scale(${scale})`;
      const rests = x === rested.x && y === rested.y && scale === rested.scale;
      if (!rests) settle ??= moveAsPicture(element);
    };
    follow();
    camera.addListener(LISTENER_ID, follow);
    return () => {
      camera.removeListener(LISTENER_ID);
      settle?.();
    };
  }, [rested]);
  return (
    <div ref={world} style={CORNER}>
      {children}
    </div>
  );
}
