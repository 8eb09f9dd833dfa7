import { Redirect } from "expo-router";
import type { ReactNode } from "react";

export default function Start(): ReactNode {
  return <Redirect href="/learn" />;
}
