import { existsSync } from "node:fs";
import { expect } from "@playwright/test";
import { aircraft } from "@/data/aircraft";
import { test } from "../support/fixtures";

async function openAndCloseSheets(app, buttonNames) {
  for (const buttonName of buttonNames) {
    await app.tapButton(buttonName);
    await app.tapButton("Close");
  }
}

async function visitEveryScreen(app) {
  await app.openUrl("/");
  await app.tapButton("Scenarios");
  await app.tapButton(/^Dual engine failure/);
  await openAndCloseSheets(app, [
    /^Step 3/,
    /^EICAS/,
    "Parts list",
    await app.getBanner().getAttribute("aria-label"),
  ]);
  await app.longPressPart("electrical", "electrical.rat");
  await app.tapButton("Close");
  for (const card of aircraft.content.cards) {
    await app.switchToCard(card.title);
  }
  for (const buttonName of ["Back", "Back", "Test yourself"]) {
    await app.tapButton(buttonName);
  }
  await app.answerQuestions(new Array(8).fill("Got it"));
  await app.tapButton("Done");
  await app.tapButton("Settings");
  await openAndCloseSheets(app, [/^Reset progress/, /^Font license/]);
}

test("acceptance check 12: no screen requests anything beyond the app's own files", async ({
  app,
  page,
  baseURL,
}) => {
  test.slow();
  const requestedUrls = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  page.on("websocket", (socket) => requestedUrls.push(socket.url()));
  await visitEveryScreen(app);

  const foreignUrls = requestedUrls.filter(
    (url) => !existsSync(decodeURI(url).replace(baseURL, "build/web"))
  );
  expect(foreignUrls).toEqual([]);
});
