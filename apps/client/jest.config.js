const TRANSFORMED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "nativewind",
  "phosphor-react-native",
  "standard-navigation",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/nativeModules.js"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join("|")})`],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/src/lib/photos/noPhoto",
    "^@photos/": "<rootDir>/src/lib/photos/noPhoto",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@uno/([^/]+)/(.*)$": "<rootDir>/../../packages/$1/src/$2",
  },
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 600_000 };
