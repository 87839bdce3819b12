import { readFileSync } from 'node:fs';

import { vcalendar, vevent } from '../test/calendars';
import { anEvent, aPlan, repeat } from '../test/plans';
import {
  answer,
  button,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
  test,
} from './support/app';
import { arc, arcLabels, arcs } from './support/dial';

const PLAN = aPlan([
  anEvent('Standup', '2027-01-04T09:00', '09:30', { recurrence: repeat('weekdays') }),
  anEvent('Lunch; with Zoë', '2027-01-06T13:00', '14:00'),
  anEvent('Shift', '2027-01-06T22:00', '2027-01-07T06:00'),
]);

async function upload(page, buffer) {
  await openTab(page, 'Settings');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import \.ics/ }).tap();
  await (
    await chooser
  ).setFiles({ name: 'calendar.ics', mimeType: 'text/plain', buffer: Buffer.from(buffer) });
}

test('acceptance 10: round trip', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  const before = await arcLabels(page);
  await openTab(page, 'Settings');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export \.ics/ }).tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('planner-2027-01-06.ics');
  const file = readFileSync(await download.path());

  await openTab(page, 'Clock');
  for (const { title, recurrence } of PLAN.events) {
    await arc(page, title).tap();
    await button(page, 'Delete').tap();
    await answer(page, recurrence ? 'All' : 'Delete event');
  }
  await expect(arcs(page)).toHaveCount(0);

  for (const counts of ['3 new, 0 updated', '0 new, 3 updated']) {
    await upload(page, file);
    await expect(page.getByRole('dialog')).toContainText(counts);
    await answer(page, 'Confirm');
    await openTab(page, 'Clock');
    expect(await arcLabels(page)).toEqual(before);
    expect((await storedPlan(page)).events).toHaveLength(3);
  }
});

test('the preview names what is simplified, skipped and replaced, and Undo takes it all back', async ({
  page,
}) => {
  await openApp(page, { plan: PLAN });
  await upload(
    page,
    vcalendar(
      vevent('UID:Shift | SUMMARY:Shift | DTSTART:20270106T200000'),
      vevent('UID:a | SUMMARY:Maths | DTSTART:20270907T100000 | RRULE:FREQ=WEEKLY;BYDAY=TU,TH'),
      vevent('UID:b | SUMMARY:Mystery'),
    ),
  );
  const preview = page.getByRole('dialog');
  await expect(preview).toContainText('1 new, 1 updated, 1 simplified, 1 skipped');
  await expect(preview).toContainText(
    'Maths: repeats on several days; only 7 Sep 2027 is imported',
  );
  await expect(preview).toContainText('Mystery: it has no start');
  await expect(preview).toContainText('a different version of “Shift”');
  await expectAccessible(page);
  expect(await storedPlan(page)).toEqual(PLAN);

  await answer(page, 'Confirm');
  expect((await storedPlan(page)).events).toHaveLength(4);
  await button(page, 'Undo').tap();
  expect(await storedPlan(page)).toEqual(PLAN);
});

test('a file that is not UTF-8, or too large to store, is refused by its cause', async ({
  page,
}) => {
  await openApp(page, { plan: PLAN });
  await upload(page, Buffer.from(vcalendar(vevent('SUMMARY:Café | DTSTART:20270107')), 'latin1'));
  await expect(page.getByTestId('message')).toContainText('not UTF-8');

  const many = Array.from({ length: 25_000 }, (_, index) =>
    vevent(`UID:${index} | DTSTART:20200101`),
  );
  await upload(page, vcalendar(many.join('\r\n')));
  await expect(button(page, 'Reading the calendar…')).toBeVisible();
  await answer(page, 'Confirm');
  await expect(page.getByTestId('message')).toContainText('too large for the storage');
  expect(await storedPlan(page)).toEqual(PLAN);
});
