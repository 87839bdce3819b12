import { readFileSync } from 'node:fs';

import { anEvent, aPlan, repeat, storedEntries } from '../test/plans';
import { answer, button, expect, openApp, openTab, storedPlan, test } from './support/app';
import { arc, arcs, fingerOn } from './support/dial';
import { fillEditor, save } from './support/editor';

const GYM = anEvent('Gym', '2027-01-06T14:00', '15:00');

async function addEvent(page, title) {
  await button(page, 'Add event').tap();
  await fillEditor(page, { title });
  await save(page);
}

test('two tabs see each other’s events and erase none', async ({ page, context }) => {
  await openApp(page, { plan: aPlan([GYM]) });
  const second = await context.newPage();
  await second.goto('/');
  await addEvent(second, 'From the second');
  await page.bringToFront();
  await expect(arc(page, 'From the second')).toBeVisible();
  await addEvent(page, 'From the first');

  await expect(arcs(second)).toHaveCount(3);
  await expect(second.getByRole('button', { name: /^Undo/ })).toHaveCount(0);
  expect((await storedPlan(page)).events).toHaveLength(3);
});

const fillStorage = (page) =>
  page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // Too big for what is left; the next size is half.
      }
    }
  });

async function deleteEvent(page, title) {
  await arc(page, title).tap();
  await button(page, 'Delete').tap();
  await answer(page, 'Delete event');
  await expect(arc(page, title)).toHaveCount(0);
}

test('with storage full a failed write is shown, and a deletion makes room', async ({ page }) => {
  const choir = anEvent('Choir', '2027-01-06T18:00', '19:00', { recurrence: repeat('weekly') });
  const plan = aPlan([{ ...GYM, notes: 'x'.repeat(500) }, choir]);
  await openApp(page, { plan });
  await fillStorage(page);
  const finger = await fingerOn(page);
  await finger.drag('18:30', 60);
  await answer(page, 'This event');

  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(arc(page, 'Choir, 18:00 to 19:00')).toBeVisible();
  expect(await storedPlan(page)).toEqual(plan);

  await deleteEvent(page, 'Gym');
  await finger.drag('18:30', 60);
  await answer(page, 'This event');
  await expect.poll(async () => (await storedPlan(page)).exceptions).toHaveLength(1);
});

/** These take more than half of a browser's room, so two copies do not fit. */
const pastEvents = () =>
  Array.from({ length: 10_000 }, (_, index) =>
    anEvent(`Lecture ${index}`, '2026-03-02T10:00', '11:00', { location: 'The old hall, room 12' }),
  );

async function expectToDragAndDelete(page) {
  await (await fingerOn(page)).drag('14:30', 60);
  await expect(page.getByTestId('message')).toContainText('Undo');
  await page.reload();
  await expect(arc(page, 'Gym, 15:00 to 16:00')).toBeVisible();
  await deleteEvent(page, 'Gym');
  expect((await storedPlan(page)).events).toHaveLength(10_000);
}

test('10,000 imported events can be changed after a reload, even in full storage', async ({
  page,
}) => {
  const stamp = (time) => `${time.replace(/[-:]/g, '')}00`;
  const events = [GYM, ...pastEvents()].map(({ id, title, startAt, endAt }) =>
    [
      'BEGIN:VEVENT',
      `UID:${id}`,
      `SUMMARY:${title}`,
      `DTSTART:${stamp(startAt)}`,
      `DTEND:${stamp(endAt)}`,
      'END:VEVENT',
    ].join('\r\n'),
  );
  const file = ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR'].join('\r\n');
  await openApp(page);
  await openTab(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import \.ics/ }).tap();
  await (
    await chooser
  ).setFiles({ name: 'a.ics', mimeType: 'text/plain', buffer: Buffer.from(file) });
  await answer(page, 'Confirm');
  await expect(page.getByTestId('message')).toContainText('Imported');

  await page.reload();
  await fillStorage(page);
  await expectToDragAndDelete(page);
});

test('a format 1 plan with a bad record and no room to migrate can be changed', async ({
  page,
}) => {
  await openApp(page, { plan: aPlan([GYM, { title: 'Half an event' }, ...pastEvents()]) });
  await button(page, 'OK').tap();
  await expectToDragAndDelete(page);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    '[{"title":"Half an event"}]',
  );
});

test('unreadable data is reported and kept, and the rest still opens', async ({ page }) => {
  const entries = storedEntries(aPlan([GYM, { title: 'Half an event' }]));
  await openApp(page, { entries });
  await expect(page.getByRole('alert')).toContainText("couldn't be read");
  await expect(arc(page, 'Gym')).toBeVisible();

  await button(page, 'OK').tap();
  await page.reload();
  await expect(arc(page, 'Gym')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(
    '[{"title":"Half an event"}]',
  );
});

test('unreadable settings are reported, and what is set aside can be saved', async ({ page }) => {
  await openApp(page, { entries: { ...storedEntries(aPlan([GYM])), settings: '{"theme":' } });
  await expect(page.getByRole('alert')).toContainText("settings couldn't be read");
  await button(page, 'Continue as guest').tap();
  await expect(arc(page, 'Gym')).toBeVisible();

  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Save set-aside data/ }).tap();
  const saved = JSON.parse(readFileSync(await (await download).path(), 'utf8'));
  expect(Object.values(saved)).toEqual(['{"theme":']);
});
