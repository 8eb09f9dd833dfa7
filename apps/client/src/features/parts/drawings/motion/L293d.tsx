import type { ReactNode } from "react";
import type { DrawingProps } from "@/features/parts/drawing";
import { DipChip } from "@/features/parts/kit/Chip";

export const L293d = ({ shape }: DrawingProps): ReactNode => (
  <DipChip shape={shape} label="L293D" />
);
