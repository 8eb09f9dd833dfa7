import { CatalogueScreen } from "@/features/catalogue/components/CatalogueScreen";

export default CatalogueScreen;
