import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { "@": folder("apps/client/src"), "@testing": folder("testing") },
  },
  test: {
    include: ["{apps,packages}/*/src/**/*.test.ts"],
    testTimeout: 180_000,
  },
});
