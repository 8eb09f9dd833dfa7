// The two photos are other people's work, so they are bundled when found and never committed.
const { existsSync } = require("node:fs");
const path = require("node:path");

const FILES = { board: "Arduino_Uno_-_R3.jpg", breadboard: "400_points_breadboard.jpg" };
const root = path.resolve(__dirname, "../..");
const folders = [process.env.PHOTO_PACK, "photos", "../shared/photos"].filter(Boolean);

/** [name, path] for each photo, from the first folder that has it. PHOTO_PACK=none finds none. */
exports.findPhotos = () =>
  Object.entries(process.env.PHOTO_PACK === "none" ? {} : FILES)
    .map(([name, file]) => [
      name,
      folders.map((folder) => path.resolve(root, folder, file)).find(existsSync),
    ])
    .filter(([, found]) => found);
