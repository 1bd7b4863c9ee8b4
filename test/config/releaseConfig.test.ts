import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import withoutReleaseInternet from "@/plugins/withoutReleaseInternet.cjs";

const config = JSON.parse(
  execFileSync(
    process.execPath,
    ["scripts/expo.cjs", "config", "--type", "introspect", "--json"],
    { encoding: "utf8" }
  )
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe("Android", () => {
  it("keeps no permission but INTERNET in the main manifest", () => {
    const permissionNames = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);
    expect(permissionNames).toEqual(["android.permission.INTERNET"]);
  });

  it("keeps the user’s data out of cloud backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("removes INTERNET from the release build only", async () => {
    expect(config.plugins).toContain("./plugins/withoutReleaseInternet.cjs");
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), "crosstie-"));
    const sourceDirectory = path.join(platformProjectRoot, "app/src");
    try {
      await withoutReleaseInternet({}).mods.android.dangerous({
        modRequest: { platformProjectRoot },
        mods: {},
      });
      expect(readdirSync(sourceDirectory)).toEqual(["release"]);
      expect(
        readFileSync(
          path.join(sourceDirectory, "release/AndroidManifest.xml"),
          "utf8"
        )
      ).toContain(
        '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />'
      );
    } finally {
      rmSync(platformProjectRoot, { recursive: true });
    }
  });
});

describe("iOS", () => {
  it("has no usage description", () => {
    expect(
      Object.keys(ios.infoPlist).filter((key) =>
        key.endsWith("UsageDescription")
      )
    ).toEqual([]);
  });

  it("has no background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });
});
