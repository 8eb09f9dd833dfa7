import { NotFoundScreen } from "@/features/navigation/components/DeadEnds";

export default NotFoundScreen;
