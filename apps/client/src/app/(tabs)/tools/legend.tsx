import { laterScreen } from "@/features/navigation/laterScreen";

export default laterScreen("LegendScreen");
