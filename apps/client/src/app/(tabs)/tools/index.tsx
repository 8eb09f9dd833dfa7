import { ToolsScreen } from "@/features/tools/components/ToolsScreen";

export default ToolsScreen;
