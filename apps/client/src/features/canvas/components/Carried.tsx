import type { Rect } from "@uno/circuit/shape";
import type { ReactNode } from "react";
import { View } from "react-native";
import { frameStyle, LAYER, SLIDING } from "@/features/canvas/components/layers";
import { useCanvas } from "@/features/canvas/stores/canvasStore";

interface Props {
  uid: string;
  box: Rect;
  layer: number;
  children: ReactNode;
}

/** A piece of a part. A drag lifts it above the circuit and slides it, without drawing it again. */
export function Carried({ uid, box, layer, children }: Props): ReactNode {
  const shift = useCanvas(({ drag }) => (drag?.uids.includes(uid) ? drag.shift : undefined));
  const style = shift
    ? {
        ...frameStyle(box, LAYER.lifted + layer),
        ...SLIDING,
        transform: [{ translateX: shift.x }, { translateY: shift.y }],
      }
    : frameStyle(box, layer);
  return (
    <View pointerEvents="box-none" collapsable={false} style={style}>
      {children}
    </View>
  );
}
