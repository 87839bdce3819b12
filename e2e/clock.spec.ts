import { crowdedDay, ordinaryPlan } from '../test/days';
import { anEvent, aPlan } from '../test/plans';
import { button, choose, expect, expectAccessible, openApp, openTab, test } from './support/app';
import { arc, arcLabels, arcs, centreOf, fingerOn } from './support/dial';
import { field, fillEditor, save } from './support/editor';

const DAY = '2027-01-06';
const TWELVE = { clockFormat: '12' };
const date = (page) => page.getByTestId('selected-date');

/** The first and last angle, to a quarter of a degree, at which the one arc is painted. */
const paintedAngles = (page) =>
  page.getByTestId('arc').evaluate((path) => {
    const angles = Array.from({ length: 1440 }, (_, step) => step / 4).filter((degrees) => {
      const radians = (degrees * Math.PI) / 180;
      const point = new DOMPoint(130 * Math.sin(radians), -130 * Math.cos(radians));
      return path.isPointInFill(point) || path.isPointInStroke(point);
    });
    return [angles[0], angles.at(-1)];
  });

async function expectPainted(page, from, to) {
  const [first, last] = await paintedAngles(page);
  // The hairline gap takes a third of a degree from each end.
  expect(first - from).toBeCloseTo(0.35, 0);
  expect(to - last).toBeCloseTo(0.35, 0);
}

test('acceptance 1: first run', async ({ page }) => {
  await openApp(page, { entries: {} });
  await choose(page, '12-hour');
  await choose(page, '24-hour');
  await button(page, 'Continue as guest').tap();

  await expect(page.getByTestId('hour-tick')).toHaveCount(24);
  await expect(page.getByText('Tap the clock to add an event')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 2: add event', async ({ page }) => {
  await openApp(page);
  await (await fingerOn(page)).tap('09:00');
  await expect(field(page, 'Start')).toHaveValue('09:00');
  await expect(field(page, 'End')).toHaveValue('09:30');
  await fillEditor(page, { title: 'Standup' });
  await save(page);

  await expect(arc(page, 'Standup, 09:00 to 09:30, lane 1')).toBeVisible();
  await expectPainted(page, 135, 142.5);
  await page.reload();
  await openTab(page, 'Agenda');
  await expect(page.getByTestId('agenda-row')).toContainText(['Standup']);
});

test('acceptance 3: lanes', async ({ page }) => {
  const events = [anEvent('B', `${DAY}T10:30`, '11:30'), anEvent('A', `${DAY}T10:00`, '11:00')];
  await openApp(page, { plan: aPlan(events) });
  expect(await arcLabels(page)).toEqual(['A, 10:00 to 11:00, lane 1', 'B, 10:30 to 11:30, lane 2']);
  await expect(page.getByTestId('hub')).toHaveText(/^10:101h 30m\s+planned22h 30m free$/);

  const finger = await fingerOn(page);
  await finger.tap(finger.at('10:45', 90));
  await expect(
    page.getByTestId('details-screen').getByRole('heading', { name: 'B', exact: true }),
  ).toBeVisible();
});

test('acceptance 4: 12-hour half', async ({ page }) => {
  await openApp(page, {
    plan: aPlan([anEvent('Film', `${DAY}T20:00`, '21:00')]),
    settings: TWELVE,
  });
  await choose(page, 'AM');
  await expect(arcs(page)).toHaveCount(0);
  await expect(
    page.getByRole('radio', { name: 'PM' }).getByTestId('hidden-half-hint'),
  ).toBeVisible();

  await choose(page, 'PM');
  expect(await arcLabels(page)).toEqual(['Film, 8:00 PM to 9:00 PM, lane 1']);
  await expectPainted(page, 240, 270);
  await expect(page.getByTestId('hidden-half-hint')).toHaveCount(0);
});

test('the header names near days, and leads anywhere and back to today', async ({ page }) => {
  await openApp(page);
  const clock = page.getByTestId('clock-screen');
  await button(page, 'Next day').tap();
  await expect(clock.getByText('Tomorrow', { exact: true })).toBeVisible();
  await expect(page.getByTestId('now-hand')).toHaveCount(0);
  await page.getByRole('button', { name: /^Tuesday, 5 January/ }).tap();
  await expect(clock.getByText('Yesterday', { exact: true })).toBeVisible();
  await page.getByLabel('Go to date').fill('2028-02-29');
  await expect(date(page)).toHaveText(/^Tue,? 29 Feb\w* 2028$/);

  await button(page, 'Back to today').tap();
  await expect(date(page)).toHaveText('Wed, 6 January');
  await expect(page.getByTestId('now-hand')).toHaveCount(1);
});

test('"+" opens the next half hour today, and 09:00 on other days', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await expect(field(page, 'Start')).toHaveValue('10:30');
  await button(page, 'Close').tap();
  await button(page, 'Next day').tap();
  await button(page, 'Add event').tap();
  await expect(field(page, 'Date')).toHaveValue('2027-01-07');
  await expect(field(page, 'Start')).toHaveValue('09:00');
  await expect(field(page, 'End')).toHaveValue('09:30');
});

test('a five-minute arc is easy to tap, and the middle of a 30-minute gap adds', async ({
  page,
}) => {
  const events = [
    anEvent('Pill', `${DAY}T06:00`, '06:05'),
    anEvent('Before', `${DAY}T14:55`, '15:00'),
    anEvent('After', `${DAY}T15:30`, '15:35'),
  ];
  await openApp(page, { plan: aPlan(events) });
  const finger = await fingerOn(page);
  const { x, y } = await centreOf(arc(page, 'Pill'));
  // A sliver borrows 5 dp on each side.
  await finger.tap({ x, y: y + 5 });
  await expect(page.getByRole('heading', { name: 'Pill' })).toBeVisible();
  await button(page, 'Back').tap();

  await finger.tap('15:15');
  await expect(field(page, 'Start')).toHaveValue('15:00');
  await expect(field(page, 'End')).toHaveValue('15:30');
});

test('a crowded stretch has a badge that opens the Agenda at that hour', async ({ page }) => {
  await openApp(page, { plan: aPlan(crowdedDay()) });
  await expect(arcs(page)).toHaveCount(40);
  await expectAccessible(page);
  await page.getByRole('button', { name: /^\+\d+ more at 10:/ }).tap();

  const rows = page.getByTestId('agenda-row');
  await expect(rows.filter({ hasText: '10:00–' }).first()).toBeInViewport();
  await expect(rows.filter({ hasText: '05:30–' })).not.toBeInViewport();
});

test('an all-day event reads "All day" and is not busy time', async ({ page }) => {
  const events = [
    anEvent('Holiday', `${DAY}T00:00`, '23:59'),
    anEvent('Swim', `${DAY}T09:00`, '10:00'),
  ];
  await openApp(page, { plan: aPlan(events) });
  await expect(page.getByTestId('dial').getByText('All day · Holiday')).toBeVisible();
  await expect(page.getByTestId('hub')).toHaveText(/^10:101h\s+planned23h free$/);
});

test('the view follows noon and midnight only for someone looking at now', async ({ page }) => {
  await openApp(page, { settings: TWELVE, now: `${DAY}T11:58Z` });
  const hand = () => page.getByTestId('now-hand').getAttribute('d');
  const before = await hand();
  await page.clock.fastForward('01:00');
  await expect.poll(hand).not.toBe(before);
  await page.clock.fastForward('02:00');
  await expect(page.getByRole('radio', { name: 'PM' })).toBeChecked();
  await page.clock.fastForward('12:00:00');
  await expect(date(page)).toHaveText(/^Thu,? 7 Jan/);
  await expect(page.getByRole('radio', { name: 'AM' })).toBeChecked();

  await button(page, 'Previous day').tap();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('2 days ago')).toBeVisible();
  await expect(date(page)).toHaveText(/^Wed,? 6 Jan/);
});

test('the keyboard reaches arcs in time order, and moves, resizes and opens them', async ({
  page,
}) => {
  await openApp(page, { plan: ordinaryPlan() });
  await arc(page, 'Deep work').focus();
  await page.keyboard.press('Tab');
  await expect(arc(page, 'Call, 10:30 to 11:30')).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Shift+ArrowRight');
  await expect(arc(page, 'Call, 10:35 to 11:40')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText(
    '“Call” now runs 10:35–11:40. Overlaps Deep work',
  );
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Call' })).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
]) {
  test(`at ${viewport.width} dp with reduced motion a drag works, and Undo is clear of the dial`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce', colorScheme: 'dark' });
    await openApp(page, { plan: ordinaryPlan() });
    await (await fingerOn(page)).drag('20:15', 60);
    await expect(arc(page, 'Dinner, 20:30 to 22:00')).toBeVisible();

    const dial = await page.getByTestId('dial').boundingBox();
    const message = await page.getByTestId('message').boundingBox();
    const gaps = [message.y - (dial.y + dial.height), dial.y - (message.y + message.height)];
    expect(Math.max(...gaps)).toBeGreaterThanOrEqual(0);
    expect(dial.x).toBeGreaterThanOrEqual(0);
    await expectAccessible(page);
  });
}
