import { expect } from '@playwright/test';

/**
 * Waits until a raw touch would count again. A locator's `tap` needs no help: it waits for the
 * shield by itself.
 */
export const shieldGone = (page) => expect(page.getByTestId('tap-shield')).toHaveCount(0);

/** Taps a place, and then again after each gap, a little off as a thumb would be. */
export async function tapPlaceRepeatedly(page, place, gapsMs = [150]) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints = []) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const tap = (point) => Promise.all([send('touchStart', [point]), send('touchEnd')]);

  await shieldGone(page);
  await tap(place);
  for (const gapMs of gapsMs) {
    await new Promise((resolve) => setTimeout(resolve, gapMs));
    await tap({ x: place.x + 5, y: place.y - 4 });
  }
  await shieldGone(page);
}

export async function tapRepeatedly(control, gapsMs?) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await tapPlaceRepeatedly(control.page(), { x: x + width / 2, y: y + height / 2 }, gapsMs);
}

export async function confirmErase(page, action) {
  const erase = page.getByRole('dialog').getByRole('button', { name: action, exact: true });
  await erase.waitFor();
  await page.getByRole('checkbox', { name: /^I understand/ }).tap();
  await erase.tap();
}
