import { findComponent } from "@uno/content/components/catalogue";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AfterFirstFrame } from "@/components/AfterFirstFrame";
import { PartPicture } from "@/features/parts/components/PartPicture";

/** A part at work, as the picture of a task or a level. */
export function Emblem({ defId, size }: { defId: string; size: number }): ReactNode {
  const view = findComponent(defId)?.atWork;
  return (
    <View style={{ width: size, height: size }}>
      <AfterFirstFrame>
        <PartPicture defId={defId} view={view} width={size} height={size} />
      </AfterFirstFrame>
    </View>
  );
}
