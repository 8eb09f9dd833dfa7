import { PartInfoScreen } from "@/features/catalogue/components/PartInfoScreen";

export default PartInfoScreen;
