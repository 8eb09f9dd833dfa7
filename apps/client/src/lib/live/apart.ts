import { Platform } from "react-native";

/** For a view with a size of its own: a browser lays out a text inside it without the page around it. */
export const LAID_OUT_APART: object = Platform.OS === "web" ? { contain: "size layout" } : {};
