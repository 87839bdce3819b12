import { readFileSync } from 'node:fs';

import { anEvent, aPlan, storedEntries } from '../test/plans';
import { button, expect, openApp, openTab, storedPlan, test } from './support/app';
import { arc, arcLabels, arcs, fingerOn } from './support/dial';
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
  await expect(button(second, 'Undo')).toHaveCount(0);
  expect((await storedPlan(page)).events).toHaveLength(3);
});

test('a failed write is shown, and the arc goes back', async ({ page }) => {
  await openApp(page, { plan: aPlan([GYM]) });
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 16; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // Too big for what is left; the next size is half.
      }
    }
  });
  await (await fingerOn(page)).drag('14:30', 60);

  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  expect(await arcLabels(page)).toEqual(['Gym, 14:00 to 15:00, lane 1']);
  expect((await storedPlan(page)).events).toEqual([GYM]);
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
    entries['plan.events.seed'],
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
