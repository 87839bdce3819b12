import { crowdedDay } from '../test/days';
import { aPlan } from '../test/plans';
import { crowdedWeek, today } from '../test/weeks';
import { button, expect, expectAccessible, openApp, openTab, test } from './support/app';
import { field, save } from './support/editor';
import { holdPhone, PHONES } from './support/screens';

const row = (page, title) => page.getByTestId('agenda-row').filter({ hasText: title }).first();
const bar = (page) => page.getByTestId('upcoming-bar');
const topOf = async (control) => Math.round((await control.boundingBox())?.y);

async function openAgenda(page, time, phone = PHONES[0]) {
  await holdPhone(page, phone);
  const settings = { clockFormat: '12' };
  await openApp(page, { plan: crowdedWeek(), settings, now: `2027-01-06T${time}Z` });
  await openTab(page, 'Agenda');
}

const scrollBy = (page, dp) =>
  page
    .getByTestId('agenda-row')
    .first()
    .evaluate((node, top) => {
      while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
      node.scrollBy({ top });
    }, dp);

/** The row lies whole, straight under the day's header. */
const expectFirst = (page, title) =>
  expect
    .poll(async () => {
      const { y, height } = await bar(page).boundingBox();
      return Math.abs((await topOf(row(page, title))) - (y + height) - 40);
    })
    .toBeLessThan(4);

for (const phone of PHONES) {
  test(`today opens at now on ${phone.width}×${phone.height}, under the finished events`, async ({
    page,
  }) => {
    await openAgenda(page, '13:20', phone);
    await expectFirst(page, 'Budget');
    await expect(row(page, 'Budget')).toContainText('Now');
    await expect(bar(page)).toContainText('BudgetNow · 25m left');
    await scrollBy(page, -200);
    await expect(row(page, 'Lunch')).toContainText('Finished');
    await expect(row(page, 'Lunch')).toBeInViewport();
    await expectAccessible(page);
  });
}

test("a tap on the folded line brings back Upcoming's cards, and they stay", async ({ page }) => {
  await openAgenda(page, '13:20');
  await expectFirst(page, 'Budget');
  await page.getByRole('button', { name: /^Upcoming: Budget/ }).tap();
  await page.clock.fastForward('01:00');
  await page.waitForTimeout(500);
  const cards = page.getByTestId('agenda-screen').getByTestId('upcoming-card');
  await expect(cards.first()).toBeInViewport({ ratio: 1 });
});

test('a list too short to scroll to now still folds Upcoming wholly away', async ({ page }) => {
  const plan = aPlan([today('Run', '07:00', '08:00'), today('Lunch', '12:00', '13:00')]);
  await openApp(page, { plan });
  await openTab(page, 'Agenda');
  await expect(bar(page)).toContainText('Lunchin 1h 50m');
  await expect(row(page, 'Lunch')).toBeInViewport({ ratio: 1 });
});

test('midnight moves nothing', async ({ page }) => {
  await openAgenda(page, '23:58');
  await expectFirst(page, 'Board prep');
  await page.clock.fastForward('03:00');
  await expect(page.getByRole('heading', { name: 'Today, Thu 7 Jan' })).toBeInViewport();
  await expectFirst(page, 'Board prep');
});

test('before anything has finished, it opens on the cards of Upcoming', async ({ page }) => {
  await openAgenda(page, '08:40');
  const cards = page.getByTestId('agenda-screen').getByTestId('upcoming-card');
  await expect(cards.first()).toBeInViewport({ ratio: 1 });
});

test('a short look at the Clock keeps its place, and a long one opens it at now again', async ({
  page,
}) => {
  await openAgenda(page, '13:20');
  await expectFirst(page, 'Budget');
  for (const [away, first] of [
    ['10:00', 'Budget'],
    ['02:10:00', 'Demo'],
  ]) {
    await openTab(page, 'Clock');
    await page.clock.fastForward(away);
    await openTab(page, 'Agenda');
    await expectFirst(page, first);
  }
});

test('a badge on the dial opens its own hour, even after time away', async ({ page }) => {
  await openApp(page, { plan: aPlan(crowdedDay()), now: '2027-01-06T15:00Z' });
  await openTab(page, 'Agenda');
  await openTab(page, 'Clock');
  await page.clock.fastForward('30:00');
  await page.getByRole('button', { name: /^\+\d+ more at 10:/ }).tap();
  await page.waitForTimeout(500);
  await expect(row(page, '10:00–')).toBeInViewport();
});

test('a save and its Undo move neither the list nor the Clock', async ({ page }) => {
  await openAgenda(page, '17:20');
  await expectFirst(page, 'Board prep');
  const top = await topOf(row(page, 'Breakfast'));
  await row(page, 'Breakfast').tap();
  await button(page, 'Edit').tap();
  await field(page, 'Title').fill('Porridge');
  await save(page);
  await button(page, 'Back').tap();
  await expect.poll(() => topOf(row(page, 'Porridge'))).toBe(top);
  await button(page.getByTestId('message'), 'Undo').tap();
  await expect.poll(() => topOf(row(page, 'Breakfast'))).toBe(top);
  await openTab(page, 'Clock');
  await expect(page.getByTestId('selected-date')).toContainText('6 Jan');
});

test('in the folded line, the title gives way before the countdown', async ({ page }) => {
  await openAgenda(page, '10:05');
  const isCut = (text) =>
    bar(page)
      .getByText(text)
      .evaluate((node) => node.scrollWidth > node.clientWidth);
  expect([await isCut(/^Quarterly/), await isCut('Now · 55m left')]).toEqual([true, false]);
  expect((await bar(page).boundingBox()).height).toBeLessThan(50);
});
