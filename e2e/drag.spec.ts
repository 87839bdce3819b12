import { ordinaryPlan } from '../test/days';
import { anEvent, aPlan, repeat } from '../test/plans';
import { answer, button, expect, expectAccessible, openApp, storedPlan, test } from './support/app';
import { arc, arcLabels, centreOf, fingerOn } from './support/dial';
import { editor, field } from './support/editor';
import { storedTimes } from './support/times';

const DAY = '2027-01-06';

async function openWith(page, start, end, { hours = 24, others = [], ...more } = {}) {
  const plan = aPlan([
    anEvent('Gym', start.length === 5 ? `${DAY}T${start}` : start, end, more),
    ...others,
  ]);
  await openApp(page, { plan, settings: { clockFormat: String(hours) } });
  return fingerOn(page, { hours });
}

const expectStored = (page, ...times) => expect.poll(() => storedTimes(page)).toEqual(times);
const lifted = (page) => page.getByTestId('lifted-arc');
const hub = (page) => page.getByTestId('hub');

test('acceptance 5: drag', async ({ page }) => {
  const finger = await openWith(page, '14:00', '15:00');
  await finger.drag('15:00', 40);
  await expectStored(page, '01-06 14:00 → 15:40');
  await page.reload();
  await expect(arc(page, 'Gym, 14:00 to 15:40')).toBeVisible();
});

test('one touch takes the start, the body or the end of a long arc', async ({ page }) => {
  const finger = await openWith(page, '12:00', '16:00');
  await finger.drag('15:50', 60);
  await expectStored(page, '01-06 12:00 → 17:00');
  await finger.drag('12:10', -30);
  await expectStored(page, '01-06 11:30 → 17:00');
  await finger.drag('14:00', 45);
  await expectStored(page, '01-06 12:15 → 17:45');
});

test('a drag shows its times, change and clash, stores nothing, and holds the lanes', async ({
  page,
}) => {
  const finger = await openWith(page, '14:00', '15:00', {
    others: [anEvent('Tea', `${DAY}T16:00`, '17:00')],
  });
  const shapes = () =>
    page.getByTestId('arc').evaluateAll((all) => all.map((path) => path.getAttribute('d')));
  const before = await shapes();
  await finger.hold('14:30');
  await expect(hub(page)).toContainText('14:00–15:00');
  await finger.turn(90);

  await expect(hub(page)).toHaveText('Gym15:30–16:301h · 1h 30m laterOverlaps Tea');
  await expect(page.getByTestId('ghost')).toHaveCount(1);
  expect(await shapes()).toEqual(before);
  expect(await storedTimes(page)).toContain('01-06 14:00 → 15:00');

  await finger.drop();
  await expect(arc(page, 'Tea, 16:00 to 17:00, lane 2')).toBeVisible();
  await expect.poll(shapes).not.toContain(before[1]);
});

test('a selected arc lets go on a tap on empty ring or on Back, and does nothing else', async ({
  page,
}) => {
  const finger = await openWith(page, '14:00', '15:00');
  for (const letGo of [() => finger.tap('06:00'), () => page.keyboard.press('Escape')]) {
    await finger.select('14:30');
    await expect(page.getByTestId('start-handle')).toHaveCount(1);
    await letGo();
    await expect(lifted(page)).toHaveCount(0);
    await expect(editor(page)).toHaveCount(0);
  }
  await finger.drag('14:30', 30);
  await expectStored(page, '01-06 14:30 → 15:30');
});

test('a five-minute arc moves, and resizes from both ends, in one selection', async ({ page }) => {
  const finger = await openWith(page, '09:00', '09:05');
  await finger.select('09:02');
  await expectAccessible(page);
  await finger.down('09:02');
  await finger.turn(60);
  await finger.drop();
  await expectStored(page, '01-06 10:00 → 10:05');
  await finger.dragHandle('start', -20);
  await expectStored(page, '01-06 09:40 → 10:05');
  await finger.dragHandle('end', -120);
  await expectStored(page, '01-06 09:40 → 09:45');
});

test('on the 12-hour dial a drag glides into the afternoon, and the half follows', async ({
  page,
}) => {
  const finger = await openWith(page, '11:00', '12:00', { hours: 12 });
  await finger.hold('11:30');
  await finger.turn(120);
  await expect(page.getByRole('radio', { name: 'PM' })).toBeChecked();
  await finger.drop();
  await expect(arc(page, 'Gym, 1:00 PM to 2:00 PM')).toBeVisible();

  await button(page, 'Undo').tap();
  await expect(arc(page, 'Gym, 11:00 AM to 12:00 PM')).toBeVisible();
});

test('an end runs on through midnight, and stops at 24 hours', async ({ page }) => {
  const finger = await openWith(page, '22:00', '23:00');
  await finger.select('22:30');
  await finger.down(await centreOf(page.getByTestId('end-handle')));
  await finger.turn(180);
  await expect(hub(page)).toContainText('22:00–02:004h · ends Thu');
  await finger.turn(1400, 20);
  await expect(hub(page)).toContainText('24h');
  await finger.turn(-1400, 20);
  await finger.up();
  await expectStored(page, '01-06 22:00 → 01-07 02:00');
});

test('an overnight event moves from either piece, and its mark leads to the other', async ({
  page,
}) => {
  const finger = await openWith(page, '22:00', '2027-01-07T01:00');
  await finger.drag('23:00', 30);
  await expectStored(page, '01-06 22:30 → 01-07 01:30');

  await finger.select('23:15');
  await expect(page.getByTestId('end-handle')).toHaveCount(0);
  await button(page, 'Continues later').tap();
  await expect(page.getByTestId('selected-date')).toHaveText('Thu, 7 January');
  await expect(page.getByTestId('start-handle')).toHaveCount(0);

  await finger.drag('00:45', -180);
  await expectStored(page, '01-06 19:30 → 22:30');
  await expect(page.getByTestId('selected-date')).toHaveText('Wed, 6 January');
});

test('a long-press on empty ring sweeps out a new event', async ({ page }) => {
  const finger = await openWith(page, '14:00', '15:00');
  await finger.drag('06:00', 135);
  await expect(field(page, 'Start')).toHaveValue('06:00');
  await expect(field(page, 'End')).toHaveValue('08:15');
});

const INTERRUPTIONS = {
  'a second finger': async ({ finger }) => {
    await finger.send('touchStart', [finger.at('16:30'), finger.at('04:00')]);
    await finger.up();
  },
  Back: async ({ page, finger }) => {
    await page.keyboard.press('Escape');
    await finger.up();
  },
  'a cancelled touch': ({ finger }) => finger.send('touchCancel', []),
  'a release in the centre': async ({ page, finger }) => {
    await finger.slideTo(finger.centre);
    await expect(hub(page)).toContainText('Release to cancel');
    await finger.drop();
  },
  'going to the background': async ({ page, finger }) => {
    await page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
    await finger.turn(30);
    await finger.up();
  },
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${name} saves nothing, and the next drag works`, async ({ page }) => {
    const finger = await openWith(page, '14:00', '15:00');
    await finger.hold('14:30');
    await finger.turn(120);
    await expect(hub(page)).toContainText('16:00–17:00');
    await interrupt({ page, finger });
    await expect(hub(page)).not.toContainText(/later|cancel/);
    await page.waitForTimeout(300);
    await expectStored(page, '01-06 14:00 → 15:00');

    await finger.drag('14:30', -60);
    await expectStored(page, '01-06 13:00 → 14:00');
  });
}

test('a swipe on the ring or the rim scrolls the page and changes nothing, and a drag holds it still', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, { plan: ordinaryPlan() });
  const finger = await fingerOn(page);
  const scroller = page.getByTestId('clock-scroll');
  const scrolled = () => scroller.evaluate((view) => view.scrollTop);
  await finger.drag('20:15', 120);
  await expect(arc(page, 'Dinner, 21:30 to 23:00')).toBeVisible();
  await finger.select('22:15');
  await finger.dragHandle('end', 30);
  await expect(arc(page, 'Dinner, 21:30 to 23:30')).toBeVisible();
  expect(await scrolled()).toBe(0);

  const before = await storedPlan(page);
  for (const from of [finger.at('17:00'), finger.at('09:15'), finger.rim('16:00')]) {
    await finger.down(from);
    await finger.slideTo({ x: from.x, y: from.y - 60 });
    await page.waitForTimeout(450);
    await finger.up();
    expect(await scrolled()).toBeGreaterThan(0);
    await scroller.evaluate((view) => (view.scrollTop = 0));
  }
  await expect(editor(page)).toHaveCount(0);
  expect(await storedPlan(page)).toEqual(before);
});

test('a repeating event asks for the scope; dismissing puts it back, and Undo unsplits', async ({
  page,
}) => {
  const finger = await openWith(page, '2027-01-04T14:00', '15:00', {
    recurrence: repeat('daily', { count: 5 }),
  });
  const before = await storedPlan(page);
  await finger.drag('14:30', 60);
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /^This event/,
    /^This and following/,
    /^All/,
    'Cancel',
  ]);
  await expectAccessible(page);
  await finger.tap({ x: 195, y: 30 });
  await expect(lifted(page)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await arcLabels(page)).toEqual(['Gym, 14:00 to 15:00, lane 1, repeats']);

  await finger.drag('14:30', 60);
  await answer(page, 'This and following');
  await expectStored(page, '01-04 14:00 → 15:00', '01-06 15:00 → 16:00');
  await button(page, 'Undo').tap();
  await expect.poll(() => storedPlan(page)).toEqual(before);
});

test('a weekdays event dragged into another day is offered "This event" alone', async ({
  page,
}) => {
  const finger = await openWith(page, '23:00', '23:30', { recurrence: repeat('weekdays') });
  await finger.drag('23:15', 120);
  await expect(page.getByRole('dialog')).toContainText('only this event can change day');
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([/^This event/, 'Cancel']);
  await answer(page, 'This event');
  await expect(arc(page, 'Gym, 01:00 to 01:30')).toBeVisible();
});

test('Undo survives opening the editor by mistake', async ({ page }) => {
  const finger = await openWith(page, '14:00', '15:00');
  await finger.drag('14:30', 60);
  await expect(button(page, 'Undo')).toBeVisible();
  await finger.tap('06:00');
  await expect(editor(page)).toBeVisible();
  await expect(button(page, 'Undo')).toHaveCount(0);
  await button(page, 'Close').tap();
  await button(page, 'Undo').tap();
  await expectStored(page, '01-06 14:00 → 15:00');
});

test('an arc that "Show on clock" highlights is not moved by a swipe', async ({ page }) => {
  const finger = await openWith(page, '14:00', '17:00');
  await button(page, 'Actions for Gym').tap();
  await answer(page, /^Show on clock/);
  await expect(lifted(page)).toHaveCount(1);
  await finger.down('15:30');
  await finger.turn(180, 2);
  await finger.up();
  await page.waitForTimeout(300);
  await expectStored(page, '01-06 14:00 → 17:00');
});

test('Undo shows for ten seconds', async ({ page }) => {
  const finger = await openWith(page, '09:07', '09:52');
  await finger.drag('09:30', 63);
  await expectStored(page, '01-06 10:10 → 10:55');
  await page.clock.fastForward(6000);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(4000);
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 1000 });
});
