module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/__tests__", "<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup",
  ],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  fakeTimers: { enableGlobally: true },
  // The first render of a file transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@shopify|immer|react-redux|react-error-boundary|standard-navigation|uuid))",
  ],
};
