/* global __dirname */
const ROOT_DIRECTORY = require("node:path").resolve(__dirname, "../..");

function createProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ["<rootDir>/test/mobile", "<rootDir>/apps/mobile/src"],
    testMatch: [`<rootDir>/test/mobile/${testPattern}.test.{ts,tsx}`],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/apps/mobile/src/$1" },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    setupFiles: ["<rootDir>/test/mobile/support/nativeModules.cjs"],
  };
}

module.exports = {
  rootDir: ROOT_DIRECTORY,
  // The tests in app/ render the whole app, so they run on both platforms.
  projects: [createProject("ios", "**/*"), createProject("android", "app/*")],
  testTimeout: 60_000,
};
