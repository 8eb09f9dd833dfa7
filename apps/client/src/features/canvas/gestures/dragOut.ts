import type { Point } from "@uno/circuit/model";
import type { RefObject } from "react";
import type { View } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { dragNewPart } from "@/features/canvas/gestures/drags";
import type { Grip, Pointer } from "@/features/canvas/gestures/fingers";

/** In pixels: sideways a tile is dragged out, and up or down the list scrolls. */
const DRAG_START = 12;

interface InWindow {
  absoluteX: number;
  absoluteY: number;
}

// A class, because the callbacks of a gesture each get their own copy of the variables around them.
class TileDrag {
  private corner: Point = { x: 0, y: 0 };
  private grip: Grip | null = null;

  constructor(
    private readonly defId: string,
    private readonly viewport: RefObject<View | null>,
  ) {}

  measure(): void {
    this.viewport.current?.measure((_x, _y, _width, _height, x, y) => {
      this.corner = { x, y };
    });
  }

  move(event: InWindow): void {
    this.grip ??= dragNewPart(this.defId, this.pointerOf(event));
    this.grip?.move?.(this.pointerOf(event));
  }

  end(event: InWindow, wasLetGo: boolean): void {
    if (wasLetGo) this.grip?.release(this.pointerOf(event), false);
    else this.grip?.cancel();
    this.grip = null;
  }

  private pointerOf({ absoluteX, absoluteY }: InWindow): Pointer {
    return { id: 0, finger: true, x: absoluteX - this.corner.x, y: absoluteY - this.corner.y };
  }
}

/** Drags a part from its tile in the picker onto the canvas. */
export function createDragOut(defId: string, viewport: RefObject<View | null>): PanGesture {
  const drag = new TileDrag(defId, viewport);
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_START, DRAG_START])
    .onBegin(() => drag.measure())
    .onStart((event) => drag.move(event))
    .onUpdate((event) => drag.move(event))
    .onEnd((event, wasLetGo) => drag.end(event, wasLetGo));
}
