import { anEvent, aPlan } from '../test/plans';
import { button, expect, openApp, test } from './support/app';
import { arc, arcLabels, centreOf, fingerOn } from './support/dial';
import { field } from './support/editor';
import { holdPhone, PHONES } from './support/screens';

const CHAIN = ['Call 12:00 12:30', 'Lunch 12:30 13:30', 'Review 13:30 15:00', 'Walk 17:07 18:00'];

async function openWith(page, lines = CHAIN, clockFormat = '24') {
  const events = lines
    .map((line) => line.split(' '))
    .map(([title, start, end]) => anEvent(title, `2027-01-06T${start}`, end));
  await openApp(page, { plan: aPlan(events), settings: { clockFormat } });
  return fingerOn(page, { hours: Number(clockFormat) });
}

const hub = (page) => page.getByTestId('hub');
const dayCell = (page, name) => page.getByTestId('week-strip').getByRole('button', { name });
const offBy = (point, x, y) => ({ x: point.x + x, y: point.y + y });

const expectArcs = (page, ...names) =>
  expect
    .poll(async () => (await arcLabels(page)).map((label) => label.split(', lane')[0]))
    .toEqual(expect.arrayContaining(names));

async function expectNewEvent(page, start, end) {
  await expect(field(page, 'Start')).toHaveValue(start);
  await expect(field(page, 'End')).toHaveValue(end);
  await button(page, 'Close').tap();
}

test('a touch takes the arc that it is in, and lands flush with a neighbour', async ({ page }) => {
  const finger = await openWith(page);
  await finger.select('12:15');
  await finger.hold(offBy(finger.at('13:00'), 2, 2));
  await finger.turn(3 * 60 + 31);
  await finger.drop();
  await expectArcs(page, 'Call, 12:00 to 12:30', 'Lunch, 16:07 to 17:07');

  await finger.drag(offBy(finger.at('15:00'), -2, -2), 60);
  await expectArcs(page, 'Review, 13:30 to 16:07');
});

test('empty ring just after a block creates, by a tap or a sweep', async ({ page }) => {
  const finger = await openWith(page, ['Call 12:00 12:30', 'Tea 13:55 14:20', 'Nap 14:40 15:00']);
  await finger.drag('12:38', 72);
  await expectNewEvent(page, '12:30', '13:55');
  await finger.tap('14:28');
  await expectNewEvent(page, '14:20', '14:40');
  await finger.tap(finger.rim('09:04'));
  await expectNewEvent(page, '09:00', '09:30');
});

test('a tap at 11:59 on the morning half means noon', async ({ page }) => {
  await (await openWith(page, [], '12')).tap('11:59');
  await expectNewEvent(page, '12:00', '12:30');
});

test('a wobble changes nothing, and a rest makes a nudge', async ({ page }) => {
  const finger = await openWith(page);
  await finger.hold('13:00');
  await Promise.all([finger.moveTo(offBy(finger.at('13:00'), -5, 2)), finger.up()]);
  await expect(hub(page)).toHaveText('Lunch12:30–13:301h');

  await finger.hold('13:00');
  await finger.moveTo('13:05');
  await expect(hub(page)).toContainText('12:35–13:35');
  await page.waitForTimeout(200);
  // It rolls as it lifts.
  await Promise.all([finger.moveTo('13:12'), finger.up()]);
  await expectArcs(page, 'Lunch, 12:35 to 13:35');
});

test('the touch that lifted a short arc slides out and takes a handle', async ({ page }) => {
  const finger = await openWith(page);
  await finger.hold('12:15');
  await finger.slideTo(await centreOf(page.getByTestId('start-handle')));
  await expect(hub(page)).toContainText('drag the start');
  await finger.turn(-45);
  await finger.drop();
  await expectArcs(page, 'Call, 11:15 to 12:30');
});

test('a re-plan is one drag and one tap', async ({ page }) => {
  const finger = await openWith(page);
  await finger.drag('12:15', -60);
  await expectArcs(page, 'Call, 11:00 to 11:30');
  await finger.drag('11:15', 80);
  await button(page, 'Push 2 events').tap();
  await expectArcs(page, 'Call, 12:20 to 12:50', 'Lunch, 12:50 to 13:50', 'Review, 13:50 to 15:20');
  await button(page, 'Undo').tap();
  await expectArcs(page, 'Call, 11:00 to 11:30', 'Lunch, 12:30 to 13:30');

  await finger.drag('13:00', 75);
  await button(page, 'Swap with Review').tap();
  await expectArcs(page, 'Review, 12:30 to 14:00', 'Lunch, 14:00 to 15:00');

  await finger.drag('13:52', 30);
  await button(page, 'Shorten Lunch').tap();
  await expectArcs(page, 'Review, 12:30 to 14:30', 'Lunch, 14:30 to 15:00');
});

test('an arc dropped on a day of the week strip moves there at the same time', async ({ page }) => {
  const finger = await openWith(page);
  const from = await centreOf(dayCell(page, /^Saturday/));
  await finger.down(from);
  await finger.slideTo(offBy(from, -150, 0));
  await finger.up();
  await dayCell(page, /^Thursday, 14 January/).tap({ trial: true });

  await finger.hold('13:00');
  await finger.slideTo(finger.at('02:00'));
  await finger.moveTo(await centreOf(dayCell(page, /^Thursday/)));
  await expect(dayCell(page, /^Thursday/).getByTestId('drop-day')).toBeVisible();
  await expect(hub(page)).toHaveText('Lunch12:30–13:30To Thu 14 Jan');
  await finger.drop();
  await expect(page.getByTestId('message')).toContainText('moved to Thu 14 Jan, 12:30–13:30');
  await expect(arc(page, 'Lunch')).toHaveCount(0);
  await dayCell(page, /^Thursday/).tap();
  await expectArcs(page, 'Lunch, 12:30 to 13:30');
});

test('a message over the week strip makes way for the next drop there, and for a tap', async ({
  page,
}) => {
  await holdPhone(page, PHONES[0]);
  const finger = await openWith(page);
  const friday = await centreOf(dayCell(page, /^Friday/));
  const message = page.getByTestId('message');
  for (const [time, title] of [
    ['13:00', 'Lunch'],
    ['14:15', 'Review'],
  ]) {
    await finger.hold(time);
    await expect(message).toHaveCount(0);
    await finger.slideTo(friday);
    await finger.drop();
    await expect(message).toContainText(`“${title}” moved to Fri 8 Jan`);
  }
  await finger.tap(friday);
  await expect(message).toHaveCount(0);
  await finger.tap(friday);
  await expect(page.getByTestId('selected-date')).toContainText('8 Jan');
  await expectArcs(page, 'Lunch, 12:30 to 13:30', 'Review, 13:30 to 15:00');
});

test('a selection swallows no tap on the header, the week strip or the list', async ({ page }) => {
  const finger = await openWith(page);
  const date = page.getByTestId('selected-date');
  for (const [control, expectDone] of [
    [button(page, 'Next day'), () => expect(date).toHaveText(/7 January/)],
    [dayCell(page, /^Friday/), () => expect(date).toHaveText(/8 January/)],
    [button(page, 'Actions for Call'), () => expect(page.getByRole('dialog')).toBeVisible()],
  ]) {
    await dayCell(page, /^Wednesday/).tap();
    await finger.select('13:00');
    await finger.tap(await centreOf(control));
    await expectDone();
    await expect(page.getByTestId('lifted-arc')).toHaveCount(0);
  }
});

test('a hold on the numerals names each arc, and leaves the last one ready to drag from a crowd', async ({
  page,
}) => {
  const crowd = ['A', 'B', 'C', 'Under'].map((title) => `${title} 09:00 11:00`);
  const finger = await openWith(page, ['Pill 07:00 07:15', ...crowd, 'Over 09:15 10:45']);
  await finger.hold(finger.rim('07:07'));
  await expect(hub(page)).toContainText('Pill07:00–07:15');
  await finger.turn(60);
  await expect(hub(page)).toContainText('Free07:15–09:00');
  for (let steps = 0; steps < 36 && !(await hub(page).textContent()).startsWith('Under'); steps++) {
    await finger.turn(5, 1);
  }
  await finger.up();
  await expect(hub(page)).toContainText('Under09:00–11:00');
  await expect(page.getByTestId('end-handle')).toHaveCount(0);

  await finger.drag(finger.at('10:00', 76), 300);
  await expectArcs(page, 'Under, 14:00 to 16:00', 'Over, 09:15 to 10:45');
});
