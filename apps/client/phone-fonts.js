// React Native cannot turn ligatures off, and would draw != as ≠. So phones get the font without them.
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const subsetFont = require("subset-font");

const FOLDER = path.join(__dirname, "assets/fonts");
const WEIGHTS = ["400Regular", "700Bold"];
/** The font's licence and where to find it. */
const LICENCE_NAMES = [13, 14];

const fileOf = (weight) => `JetBrainsMono_${weight}.ttf`;

exports.writePhoneFonts = async () => {
  mkdirSync(FOLDER, { recursive: true });
  for (const weight of WEIGHTS) {
    const source = require.resolve(`@expo-google-fonts/jetbrains-mono/${weight}/${fileOf(weight)}`);
    const font = await subsetFont(readFileSync(source), undefined, {
      keepAllGlyphs: true,
      keepFeatures: [],
      notdefOutline: true,
      preserveNameIds: LICENCE_NAMES,
    });
    writeFileSync(path.join(FOLDER, fileOf(weight)), font);
  }
};

/** The copy that stands in for what the font's package imports, or undefined for any other import. */
exports.phoneFontFor = (name) =>
  WEIGHTS.some((weight) => name === `./${fileOf(weight)}`) ? path.join(FOLDER, name) : undefined;
