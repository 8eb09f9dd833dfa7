import { readPort, serve } from "../apps/cli/src/serve";
import { buildApp, WEB_FOLDER } from "./lib/build-app";

const port = readPort();
await buildApp();
serve(WEB_FOLDER, port);
