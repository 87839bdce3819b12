import { anEvent, aPlan } from '../test/plans';
import { remind } from '../test/reminders';
import { crowdedWeek } from '../test/weeks';
import {
  button,
  choose,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
  test,
} from './support/app';
import { editor, field, fillEditor, save } from './support/editor';
import { holdPhone, PHONES } from './support/screens';

const standup = anEvent('Standup', '2027-01-06T10:22', '10:50', remind(10));

/** Notes what each tab hands to the browser's own Notification, which still does the work. */
async function watchNotifications(context) {
  await context.grantPermissions(['notifications']);
  await context.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shown.push(this);
      }
    };
  });
}

const shownIn = (page) => page.evaluate(() => window.shown.map(({ title, body }) => [title, body]));

async function addStandup(page) {
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Standup', start: '10:22', end: '10:50' });
  await choose(editor(page), 'Before');
  await field(page, 'Minutes before').fill('10');
}

async function expectSet(page, text) {
  await openTab(page, 'Settings');
  await expect(page.getByText(text)).toBeVisible();
}

/** Jumps forward, running each timer that falls due once, as a computer does on waking. */
async function sleepUntil(page, instant) {
  await page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())));
}

test('acceptance 8: Reminder', async ({ page, context }) => {
  await watchNotifications(context);
  await openApp(page);
  await addStandup(page);
  await expect(editor(page).getByText(/only while this page is open/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Alarm' })).toHaveCount(0);
  await expectAccessible(page);
  await save(page);
  await expectSet(page, '1 reminder set');
  await expectAccessible(page);

  await sleepUntil(page, '2027-01-06T10:11:45Z');
  expect(await shownIn(page)).toEqual([]);
  await sleepUntil(page, '2027-01-06T10:12:00Z');
  await expect.poll(() => shownIn(page)).toEqual([['Standup', '10:22–10:50']]);

  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await expect(page.getByTestId('details-screen').getByText('Standup')).toBeVisible();
});

test('acceptance 9: Denied permission', async ({ page, context }) => {
  // Whatever is left out of a grant is denied.
  await context.grantPermissions([]);
  await openApp(page);
  const banner = page.getByTestId('clock-screen').getByText(/reminders won't fire/);
  await addStandup(page);
  await expect(banner).toHaveCount(0);
  await save(page);

  await expect(banner).toBeVisible();
  expect((await storedPlan(page)).events).toMatchObject([remind(10)]);
  await expectAccessible(page);

  await context.grantPermissions(['notifications']);
  await expect(banner).toHaveCount(0);
});

test('two tabs show a reminder once between them', async ({ page, context }) => {
  await watchNotifications(context);
  await openApp(page, { plan: aPlan([standup]) });
  const other = await context.newPage();
  await other.goto('/');
  await expectSet(other, '1 reminder set');
  // Lets each tab's first sync run.
  await page.clock.runFor(3000);

  await sleepUntil(page, '2027-01-06T10:12:00Z');
  const shownInBoth = async () => [...(await shownIn(page)), ...(await shownIn(other))];
  await expect.poll(shownInBoth).toHaveLength(1);
  await page.clock.runFor(60_000);
  expect(await shownInBoth()).toHaveLength(1);
});

test('after a long sleep, a stale reminder is dropped and a recent one is shown', async ({
  page,
  context,
}) => {
  await watchNotifications(context);
  const lunch = anEvent('Lunch', '2027-01-06T13:00', '14:00', remind(10));
  await openApp(page, { plan: aPlan([standup, lunch]) });
  await expectSet(page, '2 reminders set');

  await sleepUntil(page, '2027-01-06T12:55:00Z');
  await expect.poll(() => shownIn(page)).toEqual([['Lunch', '13:00–14:00']]);
});

for (const tab of ['Clock', 'Agenda']) {
  test(`saved from the ${tab} of a small phone, a refused reminder is warned of in sight`, async ({
    page,
    context,
  }) => {
    await context.grantPermissions([]);
    await holdPhone(page, PHONES[0]);
    await openApp(page, { plan: crowdedWeek() });
    await openTab(page, tab);
    await addStandup(page);
    await save(page);
    const warning = page.getByTestId('message').getByText(/reminders won't fire/);
    await expect(warning).toBeInViewport({ ratio: 1 });
    expect(await warning.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
  });
}

test('the default reminder is saved once its number is whole and valid', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await choose(page, 'Before');
  const minutes = page.getByLabel('Minutes before');
  for (const [typed, saved] of [
    ['2880', '10'],
    ['45', '45'],
  ]) {
    await minutes.clear();
    await minutes.pressSequentially(typed);
    await openTab(page, 'Clock');
    await page.reload();
    await openTab(page, 'Settings');
    await expect(minutes).toHaveValue(saved);
  }
});
