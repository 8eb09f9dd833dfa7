import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: {
    alias: { "@": fileURLToPath(new URL("apps/client/src", import.meta.url)) },
  },
  test: {
    include: ["{apps,packages}/*/src/**/*.test.ts"],
    testTimeout: 180_000,
  },
});
