import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import { LAYER } from "@/features/canvas/components/layers";
import { Sliding } from "@/features/canvas/components/Sliding";
import { isCarried, useCanvas } from "@/features/canvas/stores/canvasStore";

interface Props {
  uid: string;
  box: Rect;
  layer: number;
  children: ReactNode;
}

/** A piece of a part. A drag lifts it above the circuit and slides it, without drawing it again. */
export function Carried({ uid, box, layer, children }: Props): ReactNode {
  const slides = useCanvas(({ drag }) => isCarried(drag, uid));
  return (
    <Sliding box={box} layer={slides ? LAYER.lifted + layer : layer} slides={slides}>
      {children}
    </Sliding>
  );
}
