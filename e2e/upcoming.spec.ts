import { anEvent, aPlan, inCategory, repeat } from '../test/plans';
import { today } from '../test/weeks';
import {
  answer,
  button,
  choose,
  expect,
  expectAccessible,
  openApp,
  storedPlan,
  test,
} from './support/app';
import { turnDays } from './support/days';
import { arc } from './support/dial';
import { field, save } from './support/editor';
import { holdPhone, PHONES } from './support/screens';
import { shieldGone, tapRepeatedly } from './support/taps';
import { storedTimes } from './support/times';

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

test("another day's events come first under its dial, and Upcoming follows", async ({ page }) => {
  const plan = aPlan([
    ...PLAN.events,
    ...['09', '11', '13', '15'].map((hour) =>
      anEvent(`At ${hour}`, `2027-01-08T${hour}:00`, `${hour}:45`),
    ),
  ]);
  await openApp(page, { plan });
  const day = page.getByTestId('day-events');
  await turnDays(page, 1);
  await expect(day).toHaveText('ThursdayTomorrow · Nothing planned');
  await turnDays(page, 1);
  await expect(day.getByRole('heading')).toHaveText('Friday');
  await expect(day.getByTestId('day-event')).toHaveText([/At 09/, /At 11/, /At 13/, /At 15/]);
  expect((await day.boundingBox()).y).toBeLessThan((await preview(page).boundingBox()).y);
  await expect(cards(preview(page)).first()).toContainText('MeetingNow');
  await expectAccessible(page);

  await act(page, 'At 09', 'Extend 15 min', day);
  await expect(arc(page, 'At 09, 09:00 to 10:00')).toBeAttached();
});

test('the gap that the user is in is offered, and Plan fills its start', async ({ page }) => {
  await openApp(page, { plan: PLAN, now: '2027-01-06T09:32Z' });
  await expect(preview(page)).toContainText('Free now · 28m');
  await button(preview(page), 'Plan').tap();
  await expect(field(page, 'Start')).toHaveValue('09:35');
  await expect(field(page, 'End')).toHaveValue('10:00');
});

test('repeated taps in one place delay one event, and are one Undo', async ({ page }) => {
  const plan = aPlan([
    today('Call', '10:20', '10:50'),
    today('Review', '10:45', '11:30'),
    today('Lunch', '12:00', '13:00'),
  ]);
  await openApp(page, { plan });
  await seeAll(page);
  await shieldGone(page);
  await tapRepeatedly(button(whole(page), 'Start 15 min later, Call'), [150, 700, 150]);
  expect(await storedTimes(page)).toEqual([
    '01-06 11:20 → 11:50',
    '01-06 10:45 → 11:30',
    '01-06 12:00 → 13:00',
  ]);
  await expect(cards(whole(page))).toHaveText([/^Review/, /^Call/, /^Lunch/]);
  await undo(page);
  expect(await storedPlan(page)).toEqual(plan);
});

test('on the whole list a message lies at the foot, and back on the Clock it clears the tabs', async ({
  page,
}) => {
  await openApp(page, { plan: PLAN });
  await seeAll(page);
  await button(whole(page), 'End now, Meeting').tap();
  const bottom = () =>
    page.getByTestId('message').evaluate((node) => node.getBoundingClientRect().bottom);
  await expect.poll(bottom).toBeGreaterThan(page.viewportSize().height - 12);
  await button(page, 'Back').tap();
  await expect.poll(bottom).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});

test('quick taps on an ended event all extend it', async ({ page }) => {
  // On this phone the row lies where the message usually goes.
  await holdPhone(page, PHONES[2]);
  await openApp(page, { plan: PLAN, now: '2027-01-06T13:02Z' });
  await tapRepeatedly(button(preview(page), 'Extend 15 min, Lunch'), [120, 300]);
  await expect(cards(preview(page)).first()).toContainText('LunchNow · 43m left');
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
