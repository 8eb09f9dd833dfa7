import type { ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import type { DragPathProps, SlidingProps } from "@/features/canvas/components/followerProps";
import { frameStyle } from "@/features/canvas/components/layers";
import { useDragStep } from "@/features/canvas/stores/dragStepStore";

export function DragPath({ outline, ...paint }: DragPathProps): ReactNode {
  return <Path {...paint} d={useDragStep(outline)} />;
}

export function Sliding({ box, layer, slides, children }: SlidingProps): ReactNode {
  const shift = useDragStep((step) => (slides ? step.shift : undefined));
  const slid = shift && { transform: [{ translateX: shift.x }, { translateY: shift.y }] };
  return (
    <View pointerEvents="box-none" collapsable={false} style={[frameStyle(box, layer), slid]}>
      {children}
    </View>
  );
}
