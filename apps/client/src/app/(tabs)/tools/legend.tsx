import { LegendScreen } from "@/features/legend/components/LegendScreen";

export default LegendScreen;
