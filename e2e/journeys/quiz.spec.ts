import { expect } from "@playwright/test";
import { createFailureItems } from "@/test/support/storedItems";
import { test } from "../support/fixtures";

const ANSWERS = ["Missed", "Missed", ...new Array(6).fill("Got it")];

test("a round ends with its score and offers another", async ({ app }) => {
  await app.openUrl("/quiz");
  await app.answerQuestions(ANSWERS);
  await expect(app.getText("6 / 8")).toBeVisible();
  await app.tapButton("Another round");

  await expect(app.getText("1 / 8")).toBeVisible();
});

test("a round leaves the user's failures unchanged", async ({ app }) => {
  await app.openUrl("/quiz", createFailureItems(["electrical.generator.l1"]));
  await app.answerQuestions(ANSWERS);
  await app.tapButton("Done");

  await expect(app.getBanner()).toContainText(
    "Generator L2 has taken over bus L1"
  );
});
