/** Packages that publish untranspiled modules, matched as prefixes of the package name. */
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@legendapp",
  "standard-navigation",
  "uuid",
];

const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`];

/** @param {"ios" | "android"} platform */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    testMatch: ["<rootDir>/(test|services)/**/*.test.ts?(x)"],
    transformIgnorePatterns,
  };
}

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/(constants|domain|storage|scripts)/**/__tests__/*.test.ts"],
      transformIgnorePatterns,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
