// expo-router/testing-library replaces Reanimated with this module, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => false),
}));
