import { anEvent, aPlan, repeat } from '../test/plans';
import {
  button,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
  test,
} from './support/app';
import { arc, centreOf, fingerOn } from './support/dial';
import { confirmErase, shieldGone, tapPlaceRepeatedly, tapRepeatedly } from './support/taps';

const plan = aPlan([
  anEvent('Design', '2027-01-06T10:00', '11:00'),
  anEvent('Review', '2027-01-06T11:00', '12:00'),
  anEvent('Gym', '2026-12-30T18:00', '20:00', { recurrence: repeat('daily') }),
]);

const named = (scope, start) => scope.getByRole('button', { name: new RegExp(`^${start}`) });
const sheet = (page) => page.getByRole('dialog');
const undo = (page) => button(page.getByTestId('message'), 'Undo');
const stored = async (page, title) =>
  (await storedPlan(page)).events.filter((event) => event.title === title);

async function openDetails(page, title) {
  const { x, y } = await centreOf(arc(page, title));
  await page.touchscreen.tap(x, y);
}

const openMenu = (page, title) =>
  page
    .getByRole('button', { name: new RegExp(`^(More )?actions.*${title}`, 'i') })
    .first()
    .tap();

/** Nothing has been opened over the Clock, and the last change can still be undone. */
async function expectClockWithUndo(page) {
  await expect(undo(page)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Clock' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId(/^(details|editor|upcoming)-screen$/)).toHaveCount(0);
  await expect(sheet(page)).toHaveCount(0);
}

test.beforeEach(({ page }) => openApp(page, { plan }));

test('Delete and then All, each tapped twice, keep the question and then Undo', async ({
  page,
}) => {
  await openDetails(page, 'Gym');
  await tapRepeatedly(button(page, 'Delete'), [250]);
  expect(await stored(page, 'Gym')).toHaveLength(1);

  await tapRepeatedly(named(sheet(page), 'All'));
  await expectClockWithUndo(page);
  expect(await stored(page, 'Gym')).toEqual([]);
});

test('a scope tapped twice after a drag reaches nothing beneath', async ({ page }) => {
  const finger = await fingerOn(page);
  await finger.drag(await centreOf(arc(page, 'Gym')), 60);
  await tapRepeatedly(named(sheet(page), 'This event'));
  await expectClockWithUndo(page);
  expect((await storedPlan(page)).exceptions).toHaveLength(1);
});

test('"+" and Save, each tapped twice, add one event', async ({ page }) => {
  await tapRepeatedly(button(page, 'Add event'));
  await page.getByLabel('Title', { exact: true }).fill('Lunch');
  await tapRepeatedly(button(page, 'Save'));
  await expectClockWithUndo(page);
  expect(await stored(page, 'Lunch')).toHaveLength(1);
});

test('Extend and Push, each tapped twice as they close, act once', async ({ page }) => {
  await openMenu(page, 'Design');
  await tapRepeatedly(named(sheet(page), 'Extend 15 min'));
  await expectClockWithUndo(page);
  await tapRepeatedly(named(page.getByTestId('message'), 'Push'));
  await expectClockWithUndo(page);
  expect(await stored(page, 'Design')).toMatchObject([{ endAt: '2027-01-06T11:15' }]);
  expect(await stored(page, 'Review')).toMatchObject([{ startAt: '2027-01-06T11:15' }]);
});

test("a sheet's backdrop neither takes its opener's second tap nor passes one on", async ({
  page,
}) => {
  await button(page, 'Add event').tap();
  const title = page.getByLabel('Title', { exact: true });
  await title.fill('Lunch');
  await tapRepeatedly(button(page, 'Close'));
  await tapRepeatedly(button(sheet(page), 'Discard'));
  await expect(page.getByTestId(/^(details|editor|upcoming)-screen$/)).toHaveCount(0);

  // Beneath this part of the backdrop is the dial's empty ring, where a tap adds an event.
  const finger = await fingerOn(page);
  await openMenu(page, 'Design');
  await expect(sheet(page)).toBeVisible();
  await tapPlaceRepeatedly(page, finger.at('02:00'));
  await expect(sheet(page)).toHaveCount(0);
  await expect(title).toHaveCount(0);
  await finger.tap('02:00');
  await expect(title).toBeVisible();
});

test('a field beneath a closing sheet does not take the second tap', async ({ page }) => {
  await openDetails(page, 'Design');
  await button(page, 'Edit').tap();
  const title = page.getByLabel('Title', { exact: true });
  await title.fill('Sketch');
  const { x, y } = await centreOf(title);
  await button(page, 'Close').tap();
  await expect(sheet(page)).toBeVisible();
  await shieldGone(page);

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await shieldGone(page);
  await expect(sheet(page)).toHaveCount(0);
  await expect(title).not.toBeFocused();
});

test('every quick tap on a control that stays counts', async ({ page }) => {
  await tapRepeatedly(button(page, 'Next day'), [60, 60, 150]);
  await expect(page.getByTestId('selected-date')).toContainText('10 Jan');
});

test('no repeated tap wipes the plan, at any gap', async ({ page }) => {
  await openTab(page, 'Settings');
  const row = named(page.getByTestId('settings-screen'), 'Wipe local data');
  await tapRepeatedly(row, [50, 400, 700]);
  if (!(await sheet(page).isVisible())) await row.tap();
  const wipe = button(sheet(page), 'Wipe local data');
  await expect(wipe).toBeDisabled();
  await tapRepeatedly(sheet(page).getByRole('checkbox'), [50, 400, 700]);
  await expectAccessible(page);
  expect((await storedPlan(page)).events).toEqual(plan.events);

  await confirmErase(page, 'Wipe local data');
  await expect(page.getByTestId('setup-screen')).toBeVisible();
});
