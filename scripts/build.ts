import { buildApp } from "./lib/build-app";

await buildApp();
