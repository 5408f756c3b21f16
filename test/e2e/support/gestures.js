const MOVE_STEP_COUNT = 12;
const REST_DURATION_MS = 200;

/** Returns the viewport point at `widthFraction` across the element, halfway down it. */
export async function getPoint(locator, widthFraction = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * widthFraction, y: y + height / 2 };
}

/** Drags one finger from `start` to `end`, one step per animation frame. */
export async function dragTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  async function dispatchTouch(type, touchPoints) {
    // Backdating the movement lifts a resting finger. After a fling, Chromium ignores the next tap.
    const timestamp = (Date.now() - (type === 'touchEnd' ? 0 : REST_DURATION_MS)) / 1000;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    const x = start.x + (end.x - start.x) * progress;
    const y = start.y + (end.y - start.y) * progress;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}
