import type { ReactNode } from "react";
import { View } from "react-native";
import { frameStyle } from "@/features/canvas/components/layers";
import type { SlidingProps } from "@/features/canvas/components/slidingProps";
import { useDragStep } from "@/features/canvas/stores/dragStepStore";

export function Sliding({ box, layer, slides, children }: SlidingProps): ReactNode {
  const shift = useDragStep((step) => (slides ? step.shift : undefined));
  const slid = shift && { transform: [{ translateX: shift.x }, { translateY: shift.y }] };
  return (
    <View pointerEvents="box-none" collapsable={false} style={[frameStyle(box, layer), slid]}>
      {children}
    </View>
  );
}
