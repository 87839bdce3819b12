import { occurrencesBetween } from '../app/Planner';
import { formatDuration } from '../app/Planner/text/format';
import { holds, isAllDay, toMinute } from '../app/Planner/time/days';
import { aPlan, storedEntries } from '../test/plans';
import { crowdedWeek } from '../test/weeks';
import { answer, button, expect, expectAccessible, openApp, test } from './support/app';
import { holdPhone, PHONES } from './support/screens';
import { shieldGone } from './support/taps';

const PLAN = crowdedWeek();
const TIMED = occurrencesBetween(PLAN, '2027-01-06', '2027-01-14').filter((one) => !isAllDay(one));

/** The moment before, of and after each kind of change: starts, ends, gaps, noon and midnight. */
const STEPS = Object.entries({
  '2027-01-06': '07:00 08:29 08:30 08:47 09:59 10:35 11:00 12:05 13:46 14:50 16:31 17:59 18:20',
  '2027-01-07': '06:28 07:15 09:01 11:59 12:00 14:59 18:16 22:29 22:40',
  '2027-01-08': '21:50 22:05 23:40 23:59',
  '2027-01-09': '00:01 02:10 06:35 14:00',
}).flatMap(([date, times]) => times.split(' ').map((time) => `${date}T${time}`));

/** The words that a glance must find, worked out from the plan alone. */
function glanceAt(time) {
  const now = toMinute(time);
  const [running] = TIMED.filter((one) => holds(one, now)).sort(
    (a, b) => a.endMinute - b.endMinute,
  );
  const next = TIMED.find(({ startMinute }) => startMinute > now);
  const wait = next.startMinute - now;
  const isNear = next.startAt.startsWith(time.slice(0, 10)) || wait <= 720;
  return [
    ...(running ? [[running.title, `Now · ${formatDuration(running.endMinute - now)} left`]] : []),
    [next.title, isNear ? `in ${formatDuration(wait)}` : 'Tomorrow'],
  ];
}

/** The first cards' titles and countdowns, and everything that hides part of them or of the dial. */
const look = (page, cardCount) =>
  page.evaluate((count) => {
    const all = (selector, root = document) => [...root.querySelectorAll(selector)];
    const cards = all('[data-testid=clock-screen] [data-testid=upcoming-card]').slice(0, count);
    const faults = [];
    const covers = all('[data-testid=message], [role=tablist], [aria-label="Add event"]');
    for (const node of [...cards, ...all('[data-testid=dial]')]) {
      const box = node.getBoundingClientRect();
      if (box.top < 0 || box.bottom > innerHeight) faults.push(`off screen: ${node.textContent}`);
      for (const cover of covers) {
        const { left, right, top, bottom } = cover.getBoundingClientRect();
        if (left < box.right && right > box.left && top < box.bottom && bottom > box.top + 0.5) {
          faults.push(`${cover.ariaLabel ?? cover.textContent} covers ${node.dataset.testid}`);
        }
      }
    }
    const words = cards.map((card) => {
      const [title, countdown, range] = all('[dir=auto]', card);
      for (const text of [countdown, range]) {
        const isWhole = text.scrollWidth <= text.clientWidth && text.clientHeight < 24;
        if (!isWhole) faults.push(`cut or broken: ${text.textContent}`);
      }
      if (title.clientWidth < 80) faults.push(`no room for ${title.textContent}`);
      return [title.textContent, countdown.textContent];
    });
    const message = document.querySelector('[data-testid=message]')?.textContent ?? '';
    return { words, faults, message };
  }, cardCount);

/** The message is part of the same look, or this would pass by waiting for it to go. */
const expectGlance = (page, words, { message = '', step = '' } = {}) =>
  expect
    .poll(() => look(page, words.length), step)
    .toEqual({ words, faults: [], message: expect.stringContaining(message) });

const dialSize = async (page) => (await page.getByTestId('dial').boundingBox()).width;

for (const [index, phone] of PHONES.entries()) {
  const name = `${phone.width}×${phone.height}`;
  const settings = { clockFormat: index === 1 ? '24' : '12' };
  test.describe(name, () => {
    test.beforeEach(({ page }) => holdPhone(page, phone));

    test('now, the time left and next are uncovered all through crowded days', async ({ page }) => {
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await openApp(page, { plan: PLAN, settings, now: '2027-01-06T06:00Z' });
      const tabs = await page.getByRole('tablist').boundingBox();
      expect(tabs.y + tabs.height).toBe(phone.height - phone.bottom);
      const size = await dialSize(page);
      expect(size).toBeGreaterThanOrEqual([280, 320, 374][index]);

      for (const step of STEPS) {
        await page.clock.fastForward(
          Date.parse(`${step}:01Z`) - (await page.evaluate(() => Date.now())),
        );
        await expectGlance(page, glanceAt(step), { step });
      }
      expect(await dialSize(page)).toBe(size);
      await expect(page.getByRole('button', { name: /^See all/ })).toBeInViewport({ ratio: 1 });
    });

    test('messages and banners leave them, and the dial, in sight', async ({ page }) => {
      const reminder = { offsetMinutes: 10, delivery: 'notification' };
      const events = PLAN.events.map((event) => ({ ...event, reminder }));
      const entries = storedEntries(aPlan([...events, { id: 'damaged' }]), settings);
      await page.addInitScript(() =>
        Object.defineProperty(Notification, 'permission', { value: 'denied' }),
      );
      await openApp(page, { entries, now: '2027-01-07T11:10Z' });
      const banners = page.getByTestId('clock-screen').getByRole('alert');
      const next = ['Review', 'in 20m'];
      await expect(banners).toHaveCount(2);
      await expectGlance(page, [['Deep work', 'Now · 20m left'], next]);
      await expect(banners.first()).toBeInViewport({ ratio: 1 });
      await button(banners.first(), 'OK').tap();

      for (const left of ['35m', '50m']) {
        await shieldGone(page);
        await button(page, 'Actions for Deep work').tap();
        await answer(page, 'Extend 15 min');
        await expectGlance(page, [['Deep work', `Now · ${left} left`], next], {
          message: 'Push 7 events',
        });
      }
      await expectAccessible(page);
      await button(page, 'Push 7 events, Deep work').tap();
      await expectGlance(
        page,
        [
          ['Deep work', 'Now · 50m left'],
          ['Review', 'in 50m'],
        ],
        { message: 'Pushed 7 events' },
      );
    });
  });
}
