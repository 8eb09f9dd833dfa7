import { BOARD_UID } from "@uno/circuit/model";
import { findTask } from "@uno/content/tasks/course";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, type RefObject, useCallback, useEffect, useMemo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { placePart } from "@/features/canvas/actions";
import { createDragOut } from "@/features/canvas/gestures/dragOut";
import { showPicker, useCanvas } from "@/features/canvas/stores/canvasStore";
import { canvasStrings } from "@/features/canvas/strings";
import { PartList } from "@/features/parts/components/PartList";
import { useProject } from "@/features/projects/stores/projectStore";
import { focusOn } from "@/lib/access/access";
import { commonStrings } from "@/lib/strings";
import { useStrings } from "@/lib/useStrings";

interface Props {
  viewport: RefObject<View | null>;
}

function DragOut({
  defId,
  viewport,
  children,
}: Props & { defId: string; children: ReactNode }): ReactNode {
  const gesture = useMemo(() => createDragOut(defId, viewport), [defId, viewport]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="grow">
        {children}
      </View>
    </GestureDetector>
  );
}

function pick(defId: string): void {
  // The click that ends a drag is no second pick.
  const { drag, picking } = useCanvas.getState();
  if (drag || !picking) return;
  showPicker(false);
  placePart(defId);
}

function Drawer({ viewport }: Props): ReactNode {
  const t = useStrings(canvasStrings);
  const common = useStrings(commonStrings);
  const isDragging = useCanvas(({ drag }) => drag !== null);
  const task = useProject(({ project }) =>
    project.kind === "task" ? findTask(project.taskId) : undefined,
  );
  const wrap = useCallback(
    (defId: string, tile: ReactNode) => (
      <DragOut defId={defId} viewport={viewport}>
        {tile}
      </DragOut>
    ),
    [viewport],
  );
  useEffect(() => {
    focusOn("close-picker");
    return () => focusOn("add-component");
  }, []);
  return (
    <View
      role="region"
      collapsable={false}
      aria-label={t("picker.title")}
      className={`border-gray-6 bg-gray-2 absolute inset-y-0 left-0 w-full max-w-[400px] border-r ${isDragging ? "opacity-0" : "opacity-100"}`}
    >
      <View className="flex-row items-center gap-2 pt-1 pr-2 pl-4">
        <Text variant="caption" tone="muted" className="flex-1">
          {t("picker.hint")}
        </Text>
        <Button
          testID="close-picker"
          label={common("close")}
          icon={XIcon}
          layout="icon"
          look="quiet"
          onPress={() => showPicker(false)}
        />
      </View>
      <PartList onPick={pick} wrap={wrap} without={BOARD_UID} first={task?.requiredParts} />
    </View>
  );
}

/** The catalogue as a drawer over the canvas. It steps aside while a part is dragged out of it. */
export function Picker(props: Props): ReactNode {
  return useCanvas(({ picking }) => picking) && <Drawer {...props} />;
}
