import { findScenario } from "@/data/scenarios/scenarios";
import { createFailureItems } from "@/test/support/storedItems";
import { test } from "./fixtures";

const DUAL_ENGINE_FAILURE = findScenario("dual-engine-failure");
const RAT_ONLY = createFailureItems(DUAL_ENGINE_FAILURE.failedIds);

const STATES_BY_URL = [
  ["gallery.first-launch", "/"],
  [
    "gallery.unreadable-data",
    "/",
    { "crosstie.failure-set": "{", "crosstie.settings": '{"version":2}' },
  ],
  ["card.no-alerts", "/card/hydraulics"],
  [
    "card.eicas-unavailable",
    "/card/navigation",
    createFailureItems(["navigation.ccr.left", "navigation.ccr.right"]),
  ],
  ["part-info.long-cause", "/part/hydraulic.system.center", RAT_ONLY],
  ["part-info.nested-sources", "/part/flight-control.elevator.left"],
  ["part-info.precondition", "/part/fire.engine-discharge.left-1"],
  ["consequences.no-failure", "/consequences"],
  ["eicas.no-alerts", "/eicas"],
  ["step.no-scenario", "/step"],
  ["scenarios", "/scenarios"],
  ["settings", "/settings"],
  ["settings.reset-progress", "/reset-progress"],
  ["settings.font-license", "/font-license"],
  ["unknown.card", "/card/oxygen"],
  ["unknown.part", "/part/oxygen.bottle"],
  ["unknown.page", "/oxygen"],
];

for (const [name, url, storedItems] of STATES_BY_URL) {
  test(name, async ({ app, saveScreenshot }) => {
    await app.openUrl(url, storedItems);
    await saveScreenshot(name);
  });
}

test("one failed pump", async ({ app, saveScreenshot }) => {
  await app.openUrl("/card/hydraulics");
  await app.tapPart("hydraulics", "hydraulic.engine-pump.left");
  await saveScreenshot("card.one-failure");
  await app.longPressPart("hydraulics", "hydraulic.demand-pump.left");
  await saveScreenshot("part-info.backup");
  await app.tapButton("Close");
  await app.tapButton("Parts list");
  await saveScreenshot("parts-list");
});

test("RAT only", async ({ app, page, saveScreenshot }) => {
  await app.startScenario(DUAL_ENGINE_FAILURE);
  await saveScreenshot("card.guided");
  for (const [name, buttonName] of [
    ["step", /^Step 3 of 4/],
    ["eicas", /^EICAS/],
    ["cards-menu", "Cards"],
  ]) {
    await app.tapButton(buttonName);
    await saveScreenshot(name);
    await app.tapButton("Close");
  }
  await app.tapElement(app.getBanner());
  await saveScreenshot("consequences.top");
  for (const [name, heading] of [
    ["effects", "Engines"],
    ["end", "Lamps and sounds"],
  ]) {
    await page
      .getByRole("heading", { name: heading })
      .evaluate((element) => element.scrollIntoView());
    await saveScreenshot(`consequences.${name}`);
  }
  await app.tapButton("Close");
  await app.tapButton("Back");
  await app.tapButton("Back");
  await saveScreenshot("gallery.failures");
  await page.getByText("A training aid").scrollIntoViewIfNeeded();
  await saveScreenshot("gallery.footer");
});

test("zoom and rotation", async ({ app, page, saveScreenshot }) => {
  await app.openUrl(
    "/card/electrical",
    createFailureItems(["electrical.generator.l1"])
  );
  await app.pinchAt(
    await app.getPartPosition("electrical", "electrical.atru.l2"),
    20,
    160
  );
  await saveScreenshot("card.zoomed");
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await saveScreenshot("card.zoomed-then-rotated");
});

test("a quiz round", async ({ app, saveScreenshot }) => {
  await app.openUrl("/quiz");
  await app.answerQuestions(["Got it"]);
  await saveScreenshot("quiz.question");
  await app.tapButton("Show what’s left");
  await saveScreenshot("quiz.answer");
  await app.tapButton("Missed");
  await app.answerQuestions([
    "Got it",
    "Got it",
    "Missed",
    "Got it",
    "Got it",
    "Got it",
  ]);
  await saveScreenshot("quiz.result");
});

test("slow storage", async ({ app, page, saveScreenshot }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => Promise.race([]);
  });
  await app.openUrl("/");
  await saveScreenshot("gallery.slow-storage");
});

test("a render error", async ({ app, page, saveScreenshot }) => {
  await app.openUrl("/");
  // A card calls Math.ceil while it renders its fixed slots.
  await page.evaluate(() => {
    Math.ceil = () => {
      throw new Error("Simulated render error");
    };
  });
  await app.tapButton("Electrical");
  await app.getButton("Try again").waitFor();
  await saveScreenshot("render-error");
});
