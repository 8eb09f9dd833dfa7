import "react-native-svg";

declare module "react-native-svg" {
  interface SvgProps {
    /** Phosphor's icon sources pass it. */
    className?: string;
  }
}
