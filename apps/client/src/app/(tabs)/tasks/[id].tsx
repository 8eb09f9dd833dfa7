import { TaskOrLevelScreen } from "@/features/tasks/components/TaskOrLevelScreen";

export default TaskOrLevelScreen;
