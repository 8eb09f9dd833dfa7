declare module "*.css";

/** Resolved in metro.config.js: a bundled photo, or null. */
declare module "@photos/*" {
  const source: number | null;
  export default source;
}
