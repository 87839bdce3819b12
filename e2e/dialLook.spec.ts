import { fourteenBlocks, nightShift, sixteenMeetings } from '../test/fullDays';
import { anEvent, aPlan } from '../test/plans';
import { button, choose, expect, openApp, test } from './support/app';
import { arc, fingerOn } from './support/dial';
import { fillEditor, save } from './support/editor';
import { holdPhone, PHONES } from './support/screens';

const DAY = '2027-01-06';
const [SMALL_PHONE, , LARGE_PHONE] = PHONES;
const hub = (page) => page.getByTestId('hub');

/** Each value that an element's style takes, from `act` until it has settled. */
async function stylesDuring(page, selector, property, act) {
  await page.evaluate(
    ([watched, name]) => {
      window.styles = [];
      window.observer?.disconnect();
      window.observer = new MutationObserver(() => {
        const element = document.querySelector(watched);
        if (element) window.styles.push(element.style[name]);
      });
      window.observer.observe(document.body, { subtree: true, attributes: true, childList: true });
    },
    [selector, property],
  );
  await act();
  await page.waitForTimeout(1000);
  return page.evaluate(() => window.styles);
}

const slidesDuring = async (page, name) => {
  const layer = '[data-testid=dial] [data-testid=day-slide]';
  const transforms = await stylesDuring(page, layer, 'transform', () => button(page, name).tap());
  return transforms.map((transform) => parseFloat(transform.replace('translateX(', '')));
};

test('at 23:40 only tonight’s shift is running, and last night’s is past', async ({ page }) => {
  await openApp(page, { plan: aPlan(nightShift()), now: `${DAY}T23:40Z` });
  await expect(page.getByTestId('time-now')).toHaveText('23:40');
  await expect(page.getByTestId('elapsed')).toHaveCount(1);
  await expect(page.getByTestId('now-marker')).toHaveCount(1);
  const [lastNight, tonight] = await page.getByTestId('arc').evaluateAll((paths) =>
    [15, -15].map((x) => {
      const point = new DOMPoint(x, -145);
      return paths.find((path) => path.isPointInFill(point)).getAttribute('fill');
    }),
  );
  expect(tonight).toBe('#7c93ff');
  expect(lastNight).not.toBe(tonight);

  await button(page, 'Next day').tap();
  await expect(page.getByTestId('time-now')).toHaveCount(0);
  await expect(page.getByTestId('elapsed')).toHaveCount(0);
});

for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
  for (const events of [sixteenMeetings(), fourteenBlocks()]) {
    test(`at ${phone.width} dp the titles of ${events.length} arcs fit as laid out`, async ({
      page,
    }) => {
      await holdPhone(page, phone);
      await openApp(page, { plan: aPlan(events) });
      await page.evaluate(() => document.fonts.ready);
      const titles = await page.getByTestId('arc-title').evaluateAll((all) =>
        all.map((title) => ({
          text: title.textContent,
          isCut:
            title.scrollWidth > title.clientWidth || title.scrollHeight > title.clientHeight + 2,
        })),
      );
      expect(titles.length).toBeGreaterThan(10);
      expect(titles.filter(({ isCut }) => isCut)).toEqual([]);
    });
  }
}

test('a small centre keeps 12 dp, and words an overlap as the list does', async ({ page }) => {
  await holdPhone(page, SMALL_PHONE);
  await openApp(page, { plan: aPlan(sixteenMeetings()), now: `${DAY}T14:10Z` });
  const leastSize = () =>
    hub(page)
      .locator('[dir=auto]')
      .evaluateAll((all) =>
        Math.min(...all.map((one) => parseFloat(getComputedStyle(one).fontSize))),
      );
  expect(await leastSize()).toBe(12);

  const finger = await fingerOn(page);
  await finger.select(finger.at('14:45', 140));
  await expect(hub(page)).toHaveText(/^Quarterly roadmap.*Overlaps Vendor call$/);
  await expect(page.getByTestId('upcoming').getByText('Overlaps Vendor call')).toBeVisible();
  expect(await leastSize()).toBe(12);
});

test('a change of day slides in from its side, and settles', async ({ page }) => {
  await openApp(page, { plan: aPlan(nightShift()) });
  const later = await slidesDuring(page, 'Next day');
  expect([Math.max(...later) > 0, Math.min(...later), later.at(-1)]).toEqual([true, 0, 0]);
  const earlier = await slidesDuring(page, 'Previous day');
  expect([Math.min(...earlier) < 0, Math.max(...earlier), earlier.at(-1)]).toEqual([true, 0, 0]);
});

test('with reduced motion a change of day does not slide', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { plan: aPlan(nightShift()) });
  expect(new Set((await slidesDuring(page, 'Next day')).map(Math.abs))).toEqual(new Set([0]));
});

test('a change of lanes fades, and leaves nothing behind', async ({ page }) => {
  const events = [anEvent('Gym', `${DAY}T14:00`, '15:00'), anEvent('Tea', `${DAY}T15:00`, '16:00')];
  await openApp(page, { plan: aPlan(events) });
  const finger = await fingerOn(page);
  const opacities = await stylesDuring(page, '[data-testid=lane-fade]', 'opacity', () =>
    finger.drag('14:30', 30),
  );
  expect(opacities[0]).toBe('1');
  await expect(arc(page, 'Tea, 15:00 to 16:00, lane 2')).toBeVisible();
  await expect(page.getByTestId('lane-fade')).toHaveCount(0);
});

test('after adding a PM event in the morning, "Now" leads back to the hand', async ({ page }) => {
  await openApp(page, { settings: { clockFormat: '12' }, now: `${DAY}T09:00Z` });
  await choose(page, 'PM');
  await (await fingerOn(page, { hours: 12 })).tap('03:00');
  await fillEditor(page, { title: 'Tea' });
  await save(page);
  await expect(arc(page, 'Tea, 3:00 PM')).toBeVisible();
  await button(page, 'Back to now').tap();
  await expect(page.getByTestId('now-hand')).toHaveCount(1);
});
