import { expect } from "@playwright/test";
import { test } from "../support/fixtures";

const GENERATOR = "electrical.generator.l1";

test("another generator takes the bus of a failed one", async ({ app }) => {
  await app.openUrl("/");
  await app.tapButton("Electrical");
  await app.tapPart("electrical", GENERATOR);

  await expect(app.getBanner()).toContainText(
    "Generator L2 has taken over bus L1"
  );
  await expect(app.getText("ELEC GEN OFF L1")).toBeVisible();
});

test("the drawing stays in position when the banner and EICAS lines appear", async ({
  app,
}) => {
  await app.openUrl("/card/electrical");
  const normalPosition = await app.getPartPosition("electrical", GENERATOR);
  for (const id of ["engine.left", "engine.right", "apu.engine"]) {
    await app.tapPart("electrical", id);
  }

  await expect(app.getText("STABILIZER")).toBeVisible();
  expect(await app.getPartPosition("electrical", GENERATOR)).toEqual(
    normalPosition
  );
});

test("a long press explains a part without failing it", async ({ app }) => {
  await app.openUrl("/card/electrical");
  await app.longPressPart("electrical", GENERATOR);

  await expect(app.getButton("Fail this part")).toBeVisible();
  await expect(app.getBanner()).toHaveCount(0);
});

test("Part info traces a loss back across cards", async ({ app }) => {
  await app.openUrl("/card/electrical");
  await app.tapPart("electrical", "engine.left");
  await app.tapPart("electrical", "electrical.ac-bus.r2");
  await app.switchToCard("Hydraulics");
  await app.longPressPart("hydraulics", "hydraulic.system.left");
  await app.tapButton(/^Bus R2, Faulted/);

  await expect(app.getButton("Restore this part")).toBeVisible();
});

test("Back returns to the Gallery after the Cards menu", async ({ app }) => {
  await app.openUrl("/");
  await app.tapButton("Electrical");
  await app.switchToCard("Fuel");
  await app.tapButton("Back");

  await expect(app.getText("2 of 13 explored")).toBeVisible();
});

test("failures survive a relaunch and show as Gallery badges", async ({
  app,
  page,
}) => {
  await app.openUrl("/card/electrical");
  await app.tapPart("electrical", GENERATOR);
  await app.tapPart("electrical", "electrical.ac-bus.r2");
  await page.waitForFunction(() =>
    localStorage.getItem("crosstie.failure-set")?.includes("ac-bus.r2")
  );
  await app.openUrl("/");

  await expect(
    app.getButton("Electrical, explored, 2 failures set")
  ).toBeVisible();
});

test("each of 201 fast taps toggles the part once", async ({ app, page }) => {
  await app.openUrl("/card/hydraulics");
  const { x, y } = await app.getPartPosition(
    "hydraulics",
    "hydraulic.engine-pump.left"
  );
  for (let tapCount = 0; tapCount < 201; tapCount += 1) {
    await page.touchscreen.tap(x, y);
  }

  await expect(app.getText("HYD PRESS PRI L")).toBeVisible();
});

test("dragging a sheet down closes it", async ({ app, page }) => {
  await app.openUrl("/card/fuel");
  await app.tapButton("Cards");
  const title = page.getByRole("heading", { name: "Cards" });
  await title.hover();
  const { x, y } = await title.boundingBox();
  await app.moveFingers([
    [
      { x: x + 50, y: y + 10 },
      { x: x + 50, y: y + 250 },
    ],
  ]);

  await expect(title).toHaveCount(0);
});
