import { crowdedDay, ordinaryPlan } from '../test/days';
import { anEvent, aPlan, inCategory, repeat } from '../test/plans';
import { today } from '../test/weeks';
import {
  answer,
  button,
  choose,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
  test,
} from './support/app';
import { arc } from './support/dial';
import { field, save } from './support/editor';

const PLAN = aPlan([
  today('Meeting', '10:00', '11:00', { recurrence: repeat('weekly', { count: 3 }) }),
  today('Review', '11:00', '12:00'),
  today('Lunch', '12:05', '13:00', { ...inCategory('personal'), location: 'Canteen' }),
  today('Gym', '18:00', '19:00', inCategory('health')),
]);

const preview = (page) => page.getByTestId('clock-screen').getByTestId('upcoming');
const whole = (page) => page.getByTestId('upcoming-screen');
const cards = (scope) => scope.getByTestId('upcoming-card');
const seeAll = (page) => preview(page).getByRole('button', { name: 'See all' }).tap();
const undo = (page) => button(page.getByTestId('message'), 'Undo').tap();

async function act(page, title, action, scope = preview(page)) {
  await button(scope, `Actions for ${title}`).first().tap();
  await answer(page, action);
}

async function expectUndo(page) {
  expect(await storedPlan(page)).not.toEqual(PLAN);
  await undo(page);
  expect(await storedPlan(page)).toEqual(PLAN);
  await expect(cards(preview(page))).toHaveText([/10:00–11:00/, /11:00–12:00/, /12:05–13:00/]);
}

test('the list follows the clock through a start and an end', async ({ page }) => {
  const plan = aPlan([today('Meeting', '10:00', '11:00')]);
  await openApp(page, { plan, now: '2027-01-06T08:40Z' });
  await expect(cards(preview(page))).toHaveText([/Meetingin 1h 20m/]);
  await page.clock.fastForward('01:30:00');
  await expect(cards(preview(page))).toHaveText([/Now · 50m left/]);
  await page.clock.fastForward('55:00');
  await expect(preview(page)).toContainText('Ended 5m ago');

  await button(preview(page), 'Extend 15 min, Meeting').tap();
  await expect(cards(preview(page))).toHaveText([/Now · 10m left/]);
  await undo(page);
  await expect(preview(page)).toContainText('Ended 5m ago');
  await page.clock.fastForward('10:00');
  await expect(preview(page)).not.toContainText('Meeting');
  await expect(preview(page)).toContainText('No upcoming events');
});

test('the list rolls over at midnight, with an overnight event shown once', async ({ page }) => {
  const plan = aPlan([
    today('Night', '22:00', '2027-01-07T06:00'),
    anEvent('Fair', '2027-01-08T00:00', '23:59'),
  ]);
  await openApp(page, { plan, now: '2027-01-06T23:50Z' });
  await expect(preview(page)).toContainText('FairFriday, all day');
  await page.clock.fastForward('20:00');
  await expect(preview(page)).toContainText('FairTomorrow, all day');
  await expect(cards(preview(page))).toHaveText([/NightNow · 5h 50m left22:00–06:00/]);
});

test('the list counts real minutes across a clock change', async ({ page }) => {
  const plan = aPlan([anEvent('Flight', '2027-03-28T03:00', '05:00')]);
  await openApp(page, { plan, now: '2027-03-28T00:30Z' });
  await expect(cards(preview(page))).toHaveText([/in 1h 30m/]);
  await page.clock.fastForward('40:00');
  await expect(cards(preview(page))).toHaveText([/in 50m/]);
});

test('the dial, the running event and the next one fit on the first screen', async ({ page }) => {
  await openApp(page, { plan: ordinaryPlan(), now: '2027-01-06T13:40Z' });
  await button(page, 'Next day').tap();
  await expect(cards(preview(page))).toHaveText([/Lunch/, /Overlaps Class/, /Overlaps Review/]);
  const next = await cards(preview(page)).nth(1).boundingBox();
  expect(next.y + next.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  await expectAccessible(page);
});

test('starting later moves this occurrence only, on the dial too', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  await act(page, 'Meeting', 'Start 15 min later');
  await expect(cards(preview(page)).first()).toContainText('in 5m10:15–11:15');
  await expect(arc(page, 'Meeting, 10:15 to 11:15')).toBeAttached();
  expect((await storedPlan(page)).events).toEqual(PLAN.events);
  await expectUndo(page);
});

test('extending offers to push what follows, and one undo takes back both', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  await act(page, 'Meeting', 'Extend 15 min');
  await expect(page.getByTestId('message')).toContainText('runs into “Review”');
  await button(page, 'Push 2 events').tap();
  await expect(cards(preview(page))).toHaveText([/10:00–11:15/, /11:15–12:15/, /12:15–13:10/]);
  await expectUndo(page);
});

test('skipping, deleting, editing and duplicating can each be undone', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  await act(page, 'Meeting', 'Skip');
  await expect(cards(preview(page))).toHaveText([/Review/, /Lunch/, /Gym/]);
  await expectUndo(page);

  await act(page, 'Review', 'Delete');
  await answer(page, 'Delete event');
  await expect(cards(preview(page))).toHaveText([/Meeting/, /Lunch/, /Gym/]);
  await expectUndo(page);

  await act(page, 'Review', 'Edit');
  await field(page, 'Title').fill('Retro');
  await save(page);
  await expect(cards(preview(page))).toHaveText([/Meeting/, /Retro/, /Lunch/]);
  await expectUndo(page);

  await act(page, 'Review', 'Duplicate');
  await save(page);
  await expect(preview(page)).toContainText('See all 6');
  await expectUndo(page);
});

test('"Show on clock" goes back to the right day and half', async ({ page }) => {
  const plan = aPlan([...PLAN.events, anEvent('Concert', '2027-01-07T20:00', '22:00')]);
  await openApp(page, { plan, settings: { clockFormat: '12' } });
  await seeAll(page);
  await act(page, 'Concert', 'Show on clock', whole(page));
  await expect(whole(page)).toHaveCount(0);
  await expect(page.getByTestId('selected-date')).toContainText('7 Jan');
  await expect(arc(page, 'Concert, 8:00 PM to 10:00 PM')).toBeInViewport();
  await expect(page.getByTestId('lifted-arc')).toBeAttached();
});

test('the whole list has days, a filter, gaps to plan in and actions at hand', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  await seeAll(page);
  await expect(whole(page).getByRole('heading')).toHaveText([
    'Upcoming',
    'Today',
    'Next Wednesday',
  ]);
  await expectAccessible(page);
  await button(whole(page), 'Start 15 min later, Review').tap();
  await expect(cards(whole(page)).nth(1)).toContainText('11:15–12:15');
  await undo(page);

  await whole(page).getByRole('button', { name: '5h free' }).tap();
  await expect(field(page, 'Start')).toHaveValue('13:00');
  await button(page, 'Close').tap();

  await choose(whole(page), 'Personal');
  await expect(cards(whole(page))).toHaveText([/Lunch.*PersonalCanteen/]);
  await button(whole(page), 'Actions for Lunch').tap();
  await expectAccessible(page);
  await answer(page, 'Cancel');
  await cards(whole(page)).tap();
  await expect(page.getByTestId('details-screen')).toContainText('Canteen');
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`cards ${moves ? 'move' : 'do not move'} into place with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, { plan: PLAN });
    await preview(page).evaluate((node) => {
      node.addEventListener('animationstart', () => (window.hasMoved = true));
    });
    await act(page, 'Meeting', 'Skip');
    await expect(cards(preview(page))).toHaveText([/Review/, /Lunch/, /Gym/]);
    await page.waitForTimeout(500);
    await expect.poll(() => page.evaluate(() => window.hasMoved === true)).toBe(moves);
  });
}

test('an empty week offers to plan, and names the next event', async ({ page }) => {
  await openApp(page, { plan: aPlan([anEvent('Dentist', '2027-02-15T09:00', '09:30')]) });
  await expect(preview(page)).toContainText('No upcoming events');
  await expect(preview(page)).toContainText('“Dentist” on Monday, 15 February');
  await button(preview(page), 'Plan something').tap();
  await expect(field(page, 'Start')).toHaveValue('10:30');
});

test.describe('the Agenda', () => {
  const list = (page) => page.getByTestId('agenda-list');
  const bar = (page) => page.getByTestId('upcoming-bar');
  const scrollBy = (page, dp) => list(page).evaluate((node, by) => (node.scrollTop += by), dp);

  /** The words of what is painted so many dp below the top of the list. */
  const textAt = (page, dp) =>
    list(page).evaluate((node, down) => {
      const { left, top } = node.getBoundingClientRect();
      const hit = document.elementFromPoint(left + 100, top + down);
      return hit.closest('[data-testid=agenda-row], [data-testid=day-header]')?.textContent;
    }, dp);

  test('skips empty days, marks what continues or has finished, and ends', async ({ page }) => {
    const plan = aPlan([
      today('Run', '07:00', '08:00'),
      today('Night', '22:00', '2027-01-07T06:00'),
      anEvent('Reunion', '2029-03-02T18:00', '22:00'),
    ]);
    await openApp(page, { plan });
    await openTab(page, 'Agenda');
    await expect(page.getByTestId('agenda-row')).toHaveText([
      /RunFinished/,
      /Night22:00–06:00.*Continues into Thursday/,
      /Night22:00–06:00.*Continues from Wednesday/,
      /Reunion/,
    ]);
    await expect(list(page)).toContainText('Friday, 2 March 20294h planned');
    await expect(list(page)).toContainText('Nothing more is planned.');
    await expectAccessible(page);
  });

  test('folds Upcoming as the days scroll, and remembers a fold', async ({ page }) => {
    await openApp(page, { plan: ordinaryPlan(), now: '2027-01-06T13:40Z' });
    await openTab(page, 'Agenda');
    await expect(cards(list(page))).toHaveCount(2);
    await scrollBy(page, 500);
    await expect(bar(page)).toContainText('LunchNow · 20m left');
    await expect.poll(() => textAt(page, 10)).toContain('Today');

    await bar(page).getByRole('button', { expanded: false }).tap();
    await expect(cards(list(page)).first()).toBeInViewport();
    await bar(page).getByRole('button', { expanded: true }).tap();
    await page.reload();
    await openTab(page, 'Agenda');
    await expect(bar(page)).toContainText('LunchNow');
    await expect(cards(list(page))).toHaveCount(0);
  });

  test('loads more as it scrolls, and keeps its place through a change', async ({ page }) => {
    await openApp(page, { plan: ordinaryPlan() });
    await openTab(page, 'Agenda');
    await expect
      .poll(() => scrollBy(page, 1500).then(() => textAt(page, 10)), { intervals: [100] })
      .toContain('March');
    await page.waitForTimeout(500);
    expect(await page.getByTestId('agenda-row').count()).toBeLessThan(30);

    const seen = () => Promise.all([10, 150, 300].map((dp) => textAt(page, dp)));
    const before = await seen();
    await bar(page).getByRole('button', { name: 'See all' }).tap();
    await act(page, 'Call', 'Start 15 min later', whole(page));
    await act(page, 'Deep work', 'Delete', whole(page));
    await answer(page, 'Delete event');
    await button(page, 'Back').tap();
    await expect(bar(page)).toContainText('Callin 35m');
    await expect.poll(seen).toEqual(before);
  });

  test('opens at the hour of a badge each time it is tapped', async ({ page }) => {
    await openApp(page, { plan: aPlan(crowdedDay()), now: '2027-01-06T05:00Z' });
    for (let visit = 0; visit < 2; visit++) {
      await page.getByRole('button', { name: 'open in the Agenda' }).first().tap();
      await expect.poll(() => textAt(page, 60)).toMatch(/–1[01]:\d\d/);
      await scrollBy(page, 1200);
      await openTab(page, 'Clock');
    }
  });
});
