import { expect } from "@playwright/test";
import { findScenario } from "@/data/scenarios/scenarios";
import { test } from "../support/fixtures";
import { recordAudio } from "../support/recordAudio";

const GUIDED_SCENARIOS = [
  {
    id: "dual-engine-failure",
    warning: "STABILIZER",
    soundName: "siren",
    step: /^Step 3 of 4/,
  },
  {
    id: "triple-hydraulic-loss",
    warning: "AUTOPILOT DISC",
    soundName: "wailer",
    step: /^Step 3 of 4/,
  },
  {
    id: "engine-fire-second-bottle",
    warning: "FIRE ENG L",
    soundName: "fire-bell",
    step: /^Step 4 of 5/,
  },
];

for (const { id, warning, soundName, step } of GUIDED_SCENARIOS) {
  test(`${id} plays the ${soundName} until MASTER WARNING is tapped`, async ({
    app,
    page,
  }) => {
    const listPlayingFiles = await recordAudio(page);
    await app.startScenario(findScenario(id));
    await expect
      .poll(listPlayingFiles)
      .toEqual([expect.stringContaining(soundName)]);
    await app.tapButton("MASTER WARNING, lit");

    await expect.poll(listPlayingFiles).toEqual([]);
    await expect(app.getText(warning)).toBeVisible();
  });

  test(`${id} can be followed to another card from its consequences`, async ({
    app,
  }) => {
    await app.startScenario(findScenario(id));
    await app.tapElement(app.getBanner());
    await app.tapButton("Open the Hydraulics card");

    await expect(app.getDrawing()).toHaveAccessibleName("Hydraulics schematic");
    await expect(app.getButton(step)).toBeVisible();
  });
}

test("the whole fire drill works by tapping the drawing", async ({ app }) => {
  await app.openUrl("/card/fire-protection");
  await app.tapPart("fire-protection", "fire.persistent-fire.left");
  for (const id of [
    "engine.fuel-control.left",
    "fire.engine-switch.left",
    "fire.engine-discharge.left-1",
    "fire.engine-discharge.left-2",
  ]) {
    await expect(app.getText("FIRE ENG L")).toBeVisible();
    await app.tapPart("fire-protection", id);
  }

  await expect(app.getText("BOTTLE 2 DISCH ENG")).toBeVisible();
  await expect(app.getText("FIRE ENG L")).toHaveCount(0);
});
