import { PROJECT_ROOT } from "../support/baseConfig";
import { test as appTest } from "../support/fixtures";

/** Time for deferred content to render. */
const SETTLE_MS = 400;

/** Serves the app's bundle with `pattern` replaced, for a value that a browser has no setting for. */
async function patchBundle(page, pattern, replacement) {
  await page.route("**/_expo/**/*.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll(pattern, replacement),
    });
  });
}

/** Runs in the page. Scales every text style once, as a phone's text size setting does. */
function scaleTextStyles(fontScale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function insertScaledRule(rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):(\d+)px/g,
      (_match, property, size) => `${property}:${size * fontScale}px`
    );
    return insertRule.call(this, scaledRule, index);
  };
}

export const test = appTest.extend({
  fontScale: [1, { option: true }],
  saveScreenshot: async ({ page, fontScale }, runTest, { project }) => {
    if (fontScale !== 1) {
      await patchBundle(page, "fontScale:1", `fontScale:${fontScale}`);
      await page.addInitScript(scaleTextStyles, fontScale);
    }
    await runTest(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${PROJECT_ROOT}/screenshots/${project.name}/${name}.png`,
      });
    });
  },
});
