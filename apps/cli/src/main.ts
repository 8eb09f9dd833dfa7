// The bin. It is bundled to dist/cli.mjs, beside the built app.
import { fileURLToPath } from "node:url";
import { readPort, serve } from "./serve";

serve(fileURLToPath(new URL("web", import.meta.url)), readPort());
