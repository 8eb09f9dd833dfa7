import { CalculatorScreen } from "@/features/calculator/components/CalculatorScreen";

export default CalculatorScreen;
