jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock")
);
// The router's Reanimated mock resets shared values on each render.
jest.mock("react-native-reanimated/mock", () =>
  jest.requireActual("react-native-reanimated")
);
