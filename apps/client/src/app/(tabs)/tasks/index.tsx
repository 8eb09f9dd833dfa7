import { TasksScreen } from "@/features/tasks/components/TasksScreen";

export default TasksScreen;
