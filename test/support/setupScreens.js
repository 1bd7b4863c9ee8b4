jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock")
);
// The router's Reanimated mock resets shared values on each render.
jest.mock("react-native-reanimated/mock", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock")
);
// The preset's native mock lacks the Android function.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  performAndroidHapticsAsync: () => Promise.resolve(),
}));
// Plain host elements keep the drawings' share of the tree small. The stress test uses the real library.
jest.mock("react-native-svg", () => ({
  __esModule: true,
  default: "Svg",
  G: "G",
  Path: "Path",
  Text: "SvgText",
}));

// React captures a stack for each element in development, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

// React reports duplicate keys, and the router unhandled actions, only through `console.error`.
beforeEach(() => {
  jest.spyOn(console, "error").mockImplementation().mockClear();
});

afterEach(() => {
  const messages = console.error.mock.calls.map((call) => call.join(" "));
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error: ${messages[0]}`);
  }
});
