import { expect } from "@playwright/test";
import { test } from "../support/fixtures";

/** The on-screen box of the Fit-scale layer, which the zoom transforms. */
function getLayerBox(app) {
  return app.getDrawing().getByTestId("fit-layer").boundingBox();
}

async function zoomInFully(app) {
  await app.openUrl("/card/electrical");
  const fitBox = await getLayerBox(app);
  const center = {
    x: fitBox.x + fitBox.width / 2,
    y: fitBox.y + fitBox.height / 2,
  };
  await app.pinchAt(center, 40, 300);
  await app.pinchAt(center, 40, 300);
  return { fitBox, center };
}

function dragBy(app, { x, y }, offset) {
  return app.moveFingers([
    [
      { x, y },
      { x: x + offset, y: y + offset },
    ],
  ]);
}

test("a pinch stops at 4x and fails nothing", async ({ app }) => {
  const { fitBox } = await zoomInFully(app);

  await expect
    .poll(async () => (await getLayerBox(app)).width / fitBox.width)
    .toBeCloseTo(4);
  await expect(app.getBanner()).toHaveCount(0);
});

test("the zoomed drawing is rendered at screen size, so it stays sharp", async ({
  app,
}) => {
  const { fitBox } = await zoomInFully(app);
  const sharpLayer = app.getDrawing().getByTestId("sharp-layer");

  await expect
    .poll(async () => (await sharpLayer.boundingBox()).width)
    .toBeCloseTo(fitBox.width);
  await expect(sharpLayer.getByText("L1 235 V")).toHaveCount(1);
});

test("Fit shows the whole drawing after a pinch and a drag", async ({
  app,
}) => {
  const { fitBox, center } = await zoomInFully(app);
  await dragBy(app, center, 120);
  await app.tapButton("Fit");

  await expect.poll(() => getLayerBox(app)).toEqual(fitBox);
});

test("a tap at 4x after a pan fails the part under the finger", async ({
  app,
  page,
}) => {
  const { center } = await zoomInFully(app);
  const label = app.getDrawing().getByTestId("sharp-layer").getByText("L ENG");
  for (let dragCount = 0; dragCount < 14; dragCount += 1) {
    await dragBy(app, center, 180);
  }
  const { x, y, height } = await label.boundingBox();
  await page.touchscreen.tap(x + 10, y + height / 2);

  await expect(app.getText("ENG FAIL L")).toBeVisible();
});
