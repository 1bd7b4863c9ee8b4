import { getFitPoint } from "@/test/support/drawingPoints";
import { DOUBLE_TAP_INTERVAL_MS } from "@/utils/ignoreDoubleTap";

const GESTURE_STEP_COUNT = 12;
const LONG_PRESS_MS = 700;

/** Fingers that lift while moving start a fling, and Chromium drops the next tap to stop it. */
const FINGER_STOP_MS = 150;

/** Uses the app by touch, as a person would. */
export class AppDriver {
  page;

  constructor(page) {
    this.page = page;
  }

  /** `storedItems` is in storage before the app first reads it. */
  async openUrl(url, storedItems = {}) {
    await this.page.goto("/metadata.json");
    await this.page.evaluate(
      (items) => Object.assign(localStorage, items),
      storedItems
    );
    await this.page.goto(url);
    await this.page.getByRole("button").first().waitFor();
  }

  /** The topmost button of that name: a sheet's, if one is open. */
  getButton(name) {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last();
  }

  getBanner() {
    return this.page.getByTestId("summary-banner").filter({ visible: true });
  }

  getDrawing() {
    return this.page.getByTestId("drawing").filter({ visible: true });
  }

  /** Taps, then waits so that the next tap does not count as a double tap. */
  async tapElement(locator) {
    await locator.tap();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  tapButton(name) {
    return this.tapElement(this.getButton(name));
  }

  /** The page position of a part at Fit. */
  async getPartPosition(cardId, componentId) {
    await this.getDrawing().getByTestId("fit-layer").waitFor();
    const box = await this.getDrawing().boundingBox();
    const { x, y } = getFitPoint(cardId, componentId, box);
    return { x: box.x + x, y: box.y + y };
  }

  async tapPart(cardId, componentId) {
    const { x, y } = await this.getPartPosition(cardId, componentId);
    await this.page.touchscreen.tap(x, y);
  }

  async longPressPart(cardId, componentId) {
    const position = await this.getPartPosition(cardId, componentId);
    await this.performTouch([[position]], LONG_PRESS_MS);
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  /** Moves each finger in a straight line. `fingerPaths` holds one `[start, end]` per finger. */
  moveFingers(fingerPaths) {
    const frames = Array.from(
      { length: GESTURE_STEP_COUNT + 1 },
      (_, stepIndex) =>
        fingerPaths.map(([start, end]) => ({
          x: start.x + ((end.x - start.x) * stepIndex) / GESTURE_STEP_COUNT,
          y: start.y + ((end.y - start.y) * stepIndex) / GESTURE_STEP_COUNT,
        }))
    );
    return this.performTouch(frames, FINGER_STOP_MS);
  }

  /** Spreads two fingers about `center` from `startSpan` to `endSpan` points apart. */
  pinchAt({ x, y }, startSpan, endSpan) {
    return this.moveFingers(
      [-0.5, 0.5].map((side) => [
        { x: x + side * startSpan, y },
        { x: x + side * endSpan, y },
      ])
    );
  }

  async performTouch([firstFrame, ...laterFrames], holdMs) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: firstFrame,
    });
    for (const touchPoints of laterFrames) {
      await session.send("Input.dispatchTouchEvent", {
        type: "touchMove",
        touchPoints,
      });
    }
    await this.page.waitForTimeout(holdMs);
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
    await session.detach();
  }

  async startScenario({ title, description }) {
    await this.openUrl("/scenarios");
    await this.tapButton(`${title}. ${description}`);
  }

  async switchToCard(cardTitle) {
    await this.tapButton("Cards");
    await this.tapButton(new RegExp(`^${cardTitle}, `));
  }

  async answerQuestions(buttonNames) {
    for (const buttonName of buttonNames) {
      await this.tapButton("Show what’s left");
      await this.tapButton(buttonName);
    }
  }
}
