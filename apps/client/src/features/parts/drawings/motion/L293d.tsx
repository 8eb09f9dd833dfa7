import type { DrawingProps } from "@/features/parts/drawing";
import { DipChip } from "@/features/parts/kit/Chip";

export const L293d = ({ shape }: DrawingProps) => <DipChip shape={shape} label="L293D" />;
