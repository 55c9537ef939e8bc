import type { Locator } from "@playwright/test";

const LONG_PRESS_MS = 900;
const SWIPE_DISTANCE = 180;
const MOVE_STEP_COUNT = 20;

export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await getBoundingBox(row);
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: MOVE_STEP_COUNT });
  await mouse.up();
}

/** Long-presses `row`, then drops it on the top edge of `targetRow`. */
export async function dragAbove(row: Locator, targetRow: Locator): Promise<void> {
  const page = row.page();
  await row.hover();
  const { x, y, width } = await getBoundingBox(targetRow);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}

async function getBoundingBox(locator: Locator) {
  const boundingBox = await locator.boundingBox();
  if (!boundingBox) {
    throw new Error(`${locator} is not visible`);
  }
  return boundingBox;
}
