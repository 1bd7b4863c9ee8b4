const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build/"],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ["<rootDir>/test/support/setupScreens.js"],
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    // As in the shipped bundle, the React Compiler runs on everything outside node_modules.
    transform: {
      "^(?!.*node_modules).*\\.tsx?$": [
        "babel-jest",
        {
          caller: {
            name: "metro",
            bundler: "jest",
            platform,
            supportsReactCompiler: true,
          },
        },
      ],
    },
  };
}

module.exports = {
  // The first screen test of a file transforms React Native on a cold cache.
  testTimeout: 180_000,
  // Without a limit a worker grows past 1 GB, and freeing that can outlast the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: "400MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
