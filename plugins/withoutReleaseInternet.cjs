"use strict";
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes INTERNET from release builds only. `blockedPermissions` would also cut debug builds off from Metro. */
module.exports = function withoutReleaseInternet(expoConfig) {
  return withDangerousMod(expoConfig, [
    "android",
    (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release"
      );
      mkdirSync(releaseDirectory, { recursive: true });
      writeFileSync(
        path.join(releaseDirectory, "AndroidManifest.xml"),
        RELEASE_MANIFEST
      );
      return modConfig;
    },
  ]);
};
