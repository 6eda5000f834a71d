module.exports = {
  preset: "jest-expo",
  rootDir: "../..",
  roots: ["<rootDir>/test/mobile", "<rootDir>/apps/mobile/src"],
  testMatch: ["<rootDir>/test/mobile/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/apps/mobile/src/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        caller: { name: "metro", bundler: "metro", platform: "ios" },
      },
    ],
  },
  setupFiles: ["<rootDir>/test/mobile/support/nativeModules.cjs"],
  testTimeout: 60_000,
};
