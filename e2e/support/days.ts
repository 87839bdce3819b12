import { button, expect } from './app';
import { arcLabels } from './dial';

/** Steps the Clock on, or back for a negative number. */
export async function turnDays(page, days) {
  for (let step = 0; step < Math.abs(days); step++) {
    await button(page, days > 0 ? 'Next day' : 'Previous day').tap();
  }
}

/** Checks the arcs of the day shown and those after it, and stays on the last. */
export async function expectDays(page, days) {
  const withoutLanes = async () =>
    (await arcLabels(page)).map((label) => label.replace(/, lane \d.*/, ''));
  for (const [index, labels] of days.entries()) {
    if (index > 0) await turnDays(page, 1);
    await expect.poll(withoutLanes, `day ${index + 1}`).toEqual([labels ?? []].flat());
  }
}
