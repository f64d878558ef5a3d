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

/**
 * Metro resolves these entry points to their source. Jest would load the CommonJS build, in which
 * the worklets plugin does not recognize the gesture callbacks.
 */
const GESTURE_HANDLER_SOURCES = {
  "^(react-native-gesture-handler)$": "$1/src",
  "^(react-native-gesture-handler)/jest-utils$": "$1/src/jestUtils",
  "^(react-native-gesture-handler)/ReanimatedSwipeable$": "$1/src/components/ReanimatedSwipeable",
};

/** @param {"ios" | "android"} platform */
function createPlatformProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios";
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: GESTURE_HANDLER_SOURCES,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/failOnConsole.ts", "<rootDir>/test/mockReanimated.ts"],
    testMatch: ["<rootDir>/(test|services)/**/*.test.ts?(x)", `!**/*.${otherPlatform}.test.*`],
    transformIgnorePatterns,
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // With an empty cache, the first screen test also transforms React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      setupFilesAfterEnv: ["<rootDir>/test/failOnConsole.ts"],
      testMatch: ["<rootDir>/(constants|domain|storage|scripts)/**/__tests__/*.test.ts"],
      transformIgnorePatterns,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
