import { useFocusEffect } from "expo-router";
import { BackHandler, Platform } from "react-native";
import { select, showPicker, useCanvas } from "@/features/canvas/stores/canvasStore";

/** True if there was something to back out of. */
function backOut(): boolean {
  const { picking, selection } = useCanvas.getState();
  if (picking) showPicker(false);
  else select(null);
  return picking || selection !== null;
}

function listen(): (() => void) | undefined {
  if (Platform.OS !== "android") return;
  const subscription = BackHandler.addEventListener("hardwareBackPress", backOut);
  return () => subscription.remove();
}

/** Android's back button closes the picker or drops a half-made wire before it leaves the screen. */
export const useBackButton = (): void => useFocusEffect(listen);
