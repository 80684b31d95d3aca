const packagesToTransform = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@gorhom",
  "@?expo",
  "standard-navigation",
  "color",
  "immer",
  "react-redux",
  "uuid",
];

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // The entry that Metro loads. The worklets in the CommonJS build capture all of react-native.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
  },
  transformIgnorePatterns: [
    `node_modules/(?!${packagesToTransform.join("|")})`,
  ],
  fakeTimers: { enableGlobally: true },
  // The first render compiles React Native when the transform cache is cold.
  testTimeout: 120_000,
};
