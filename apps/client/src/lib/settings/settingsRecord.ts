import { LANGUAGES } from "@uno/content/language";
import * as z from "zod/mini";

export const settingsSchema = z.object({ language: z.enum(LANGUAGES), tutorialOn: z.boolean() });

export type Settings = z.infer<typeof settingsSchema>;
