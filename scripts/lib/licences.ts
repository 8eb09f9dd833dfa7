import { readdirSync, readFileSync } from "node:fs";

const BUNDLED_FROM = ["apps/cli", "apps/client", "packages/content"];

/** The licence texts of the libraries that the app names. */
export function licenceTexts(): string {
  const names = BUNDLED_FROM.flatMap((folder) =>
    Object.keys(JSON.parse(readFileSync(`${folder}/package.json`, "utf8")).dependencies),
  );
  return [...new Set(names)]
    .filter((name) => !name.startsWith("@uno/"))
    .flatMap((name) =>
      readdirSync(`node_modules/${name}`)
        .filter((file) => /^licen[cs]e/i.test(file))
        .map(
          (file) => `==== ${name} ====\n\n${readFileSync(`node_modules/${name}/${file}`, "utf8")}`,
        ),
    )
    .join("\n\n");
}
