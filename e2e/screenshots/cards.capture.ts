import { aircraft } from "@/data/aircraft";
import { guidedScenarios } from "@/data/scenarios/guidedScenarios";
import { test } from "./fixtures";

async function captureEveryCard(app, saveScreenshot, stateName) {
  for (const card of aircraft.content.cards) {
    await app.switchToCard(card.title);
    await saveScreenshot(`cards/${card.id}.${stateName}`);
  }
}

test("every card, normal", async ({ app, saveScreenshot }) => {
  await app.openUrl("/card/electrical");
  await captureEveryCard(app, saveScreenshot, "normal");
});

for (const scenario of guidedScenarios) {
  test(`every card in ${scenario.id}`, async ({ app, saveScreenshot }) => {
    await app.startScenario(scenario);
    await captureEveryCard(app, saveScreenshot, scenario.id);
  });

  test(`every step of ${scenario.id}`, async ({ app, saveScreenshot }) => {
    await app.startScenario(scenario);
    await app.tapButton("Next step");
    await saveScreenshot(`steps/${scenario.id}.${scenario.steps.length}`);
    for (
      let stepNumber = scenario.steps.length - 1;
      stepNumber > 0;
      stepNumber -= 1
    ) {
      await app.tapButton("Previous step");
      await saveScreenshot(`steps/${scenario.id}.${stepNumber}`);
    }
  });
}
