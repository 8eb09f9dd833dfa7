import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import { frameStyle } from "@/features/canvas/components/layers";
import { moveAsPicture } from "@/features/canvas/components/moveAsPicture";
import type { SlidingProps } from "@/features/canvas/components/slidingProps";
import { type DragStep, useDragStep } from "@/features/canvas/stores/dragStepStore";

/** It moves its element itself, without a pass through React. */
export function Sliding({ box, layer, slides, children }: SlidingProps): ReactNode {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const element: unknown = view.current;
    if (!slides || !(element instanceof HTMLElement)) return;
    const { style } = element;
    const settle = moveAsPicture(element);
    const follow = ({ shift }: DragStep): void => {
      style.transform = `translate(${shift.x}px, ${shift.y}px)`;
    };
    follow(useDragStep.getState());
    const stop = useDragStep.subscribe(follow);
    return () => {
      stop();
      settle();
      style.transform = "";
    };
  }, [slides]);
  return (
    <View ref={view} pointerEvents="box-none" style={frameStyle(box, layer)}>
      {children}
    </View>
  );
}
