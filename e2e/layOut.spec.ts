import { blocksOn, FAMILIAR_DAY } from '../test/familiarDay';
import { aPlan } from '../test/plans';
import { button, expect, expectAccessible, openApp, storedPlan, test } from './support/app';
import { arc, arcs, centreOf, fingerOn } from './support/dial';
import { editor, field } from './support/editor';
import { shieldGone, tapRepeatedly } from './support/taps';

const HISTORY = ['2027-01-04', '2027-01-05'].flatMap((date) => blocksOn(date));
const EARLY = { plan: aPlan(HISTORY), now: '2027-01-06T06:00Z' };

const firstChip = (page) => page.getByTestId('title-chips').getByRole('button').first();
const added = async (page) => (await storedPlan(page)).events.slice(HISTORY.length);

/** Counts the touches and keys that the page itself receives. */
async function countInput(page) {
  await page.evaluate(() => {
    window.counts = { touchstart: 0, keydown: 0 };
    for (const type in window.counts) addEventListener(type, () => window.counts[type]++, true);
  });
  return () => page.evaluate(() => window.counts);
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
]) {
  test(`a familiar day of 14 blocks takes 29 touches at ${viewport.width} dp`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, EARLY);
    const counts = await countInput(page);
    await (await fingerOn(page)).tap('07:00');
    await expect(firstChip(page)).toBeVisible();
    await shieldGone(page);

    // The thumb goes back and forth between two places, without looking or waiting.
    const { x, y, height } = await firstChip(page).boundingBox();
    const chip = { x: x + 40, y: y + height / 2 };
    const [next, save] = await Promise.all(
      ['Save and add next', 'Save'].map((name) => centreOf(button(editor(page), name))),
    );
    for (let block = 1; block <= FAMILIAR_DAY.length; block++) {
      for (const place of [chip, block < FAMILIAR_DAY.length ? next : save]) {
        await page.touchscreen.tap(place.x, place.y);
        await page.waitForTimeout(120);
      }
    }

    await expect(arcs(page)).toHaveCount(FAMILIAR_DAY.length);
    expect(await added(page)).toMatchObject(
      blocksOn('2027-01-06').map(({ title, startAt, endAt, categoryId, color }) => ({
        title,
        startAt,
        endAt,
        categoryId,
        color,
      })),
    );
    expect(await counts()).toEqual({ touchstart: 29, keydown: 0 });
  });
}

test('a new block takes four touches and its title, with nothing to scroll to', async ({
  page,
}) => {
  await openApp(page, EARLY);
  const counts = await countInput(page);
  await (await fingerOn(page)).tap('14:00');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Piano');
  for (const name of ['45m', 'Social']) {
    const chip = editor(page).getByRole('radio', { name, exact: true });
    await expect(chip).toBeInViewport({ ratio: 1 });
    await chip.tap();
  }
  await expectAccessible(page);
  await button(editor(page), 'Save').tap();

  await expect(arc(page, /^Piano, 14:00 to 14:45/)).toHaveCount(1);
  expect(await added(page)).toMatchObject([{ categoryId: 'social' }]);
  expect((await counts()).touchstart).toBe(4);
});

test('double taps on a chip and on "Save and add next" add one block', async ({ page }) => {
  await openApp(page, EARLY);
  await (await fingerOn(page)).tap('07:00');
  await tapRepeatedly(firstChip(page));
  await tapRepeatedly(button(editor(page), 'Save and add next'));
  await expect(field(page, 'Start')).toHaveValue('07:45');
  await expect(editor(page).getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);
  expect(await added(page)).toMatchObject([{ title: 'Run' }]);
});

test('a typed title leaves the keyboard up for the next, and Enter saves', async ({ page }) => {
  await openApp(page, EARLY);
  await (await fingerOn(page)).tap('14:00');
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Piano');
  await button(editor(page), 'Save and add next').tap();
  await page.keyboard.type('Tea');
  await page.keyboard.press('Enter');
  await expect(arc(page, /^Tea, 14:30 to 15:00/)).toHaveCount(1);
});

test('at 23:40 a tap on 02:00 becomes tonight in one more', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, { ...EARLY, now: '2027-01-06T23:40Z' });
  await (await fingerOn(page)).tap('02:00');
  await field(page, 'Title').fill('Meteors');
  await expect(button(editor(page), 'Tomorrow')).toBeInViewport({ ratio: 1 });
  await button(editor(page), 'Tomorrow').tap();
  await button(editor(page), 'Save').tap();
  await expect(arc(page, /^Meteors/)).toHaveCount(1);
  expect(await added(page)).toMatchObject([{ startAt: '2027-01-07T02:00' }]);
});
