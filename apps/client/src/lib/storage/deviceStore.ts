import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Store } from "@/lib/storage/store";

export const deviceStore: Store = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, json) => AsyncStorage.setItem(key, json),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
