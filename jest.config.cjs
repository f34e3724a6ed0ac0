const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/src/test/setup.tsx"],
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list|@gorhom))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
