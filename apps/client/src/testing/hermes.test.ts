import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { expect, test } from "vitest";
import { probe } from "@/testing/hermesProbe";

const FOLDERS = { "linux x64": "linux64-bin", "darwin x64": "osx-bin", "win32 x64": "win64-bin" };
const folder = FOLDERS[`${process.platform} ${process.arch}`];

// This Hermes is older than the app's, and React Native adds the console.
const NEWER_BUILT_INS = `
  globalThis.console = { log() {}, warn() {}, error() {} };
  Array.prototype.at = String.prototype.at = function (i) { return this[i < 0 ? this.length + i : i]; };
`;

test.skipIf(!folder)(
  "the packages give the same results under Hermes as under Node",
  () => {
    const [bundle] = buildSync({
      stdin: {
        contents: 'import { probe } from "./hermesProbe"; print(JSON.stringify(probe()));',
        resolveDir: import.meta.dirname,
      },
      bundle: true,
      write: false,
      target: "es2020",
    }).outputFiles;
    const { code } = transformSync(bundle.text, {
      filename: "probe.js",
      configFile: false,
      compact: true,
      presets: [
        [
          "babel-preset-expo",
          { unstable_transformProfile: "hermes-v0", enableBabelRuntime: false },
        ],
      ],
    });
    mkdirSync(".cache", { recursive: true });
    writeFileSync(".cache/hermes-probe.js", NEWER_BUILT_INS + code);
    const output = execFileSync(
      `node_modules/hermes-engine-cli/${folder}/hermes`,
      ["-w", ".cache/hermes-probe.js"],
      {
        encoding: "utf8",
      },
    );
    expect(JSON.parse(output)).toEqual(JSON.parse(JSON.stringify(probe())));
  },
  240_000,
);
