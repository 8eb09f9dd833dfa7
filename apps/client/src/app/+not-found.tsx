import { NotFoundScreen } from "@/components/DeadEnds";

export default NotFoundScreen;
