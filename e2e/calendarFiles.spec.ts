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

test('the switch brings in all the dates, a lost alarm is a warning, and the result says what happened', async ({
  page,
}) => {
  await openApp(page);
  const message = page.getByTestId('message');
  const preview = page.getByRole('dialog');
  const term = vcalendar(
    vevent(
      'UID:a | SUMMARY:Maths | DTSTART:20270105T100000 | RRULE:FREQ=WEEKLY;BYDAY=TU,TH;COUNT=20',
    ),
    vevent(
      'UID:b | SUMMARY:Club | DTSTART:20270106T180000 | RRULE:FREQ=MONTHLY;BYDAY=1WE;COUNT=3 | BEGIN:VALARM | TRIGGER:-P7D | END:VALARM',
    ),
  );
  await upload(page, term);
  await expect(preview).toContainText('2 new, 0 updated, 2 simplified, 0 skipped');
  await expect(preview).toContainText('Club: an alarm more than a day before is left out');
  const allDates = preview.getByRole('switch', { name: 'Bring in all their dates' });
  await expect(allDates).not.toBeChecked();
  await allDates.tap();
  await expect(preview).toContainText('4 new, 0 updated, 0 simplified, 0 skipped');
  await expectAccessible(page);
  await answer(page, 'Confirm');
  await expect(message).toContainText('Imported 4 events');

  await upload(page, term);
  await expect(preview).toContainText('4 events unchanged');
  await expect(preview).not.toContainText('Warnings');
  await answer(page, 'Confirm');
  await expect(message).toContainText('Already up to date');

  await upload(page, vcalendar('METHOD:CANCEL', vevent('UID:b')));
  await answer(page, 'Confirm');
  await expect(message).toContainText('Removed “Club”');
  expect((await storedPlan(page)).events).toMatchObject([{ recurrence: { days: [2, 4] } }]);
});

test('a slow import shows its progress, and Cancel stops it', async ({ page }) => {
  await openApp(page, { plan: PLAN });
  const rules = Array.from({ length: 2000 }, (_, index) =>
    vevent(`UID:${index} | DTSTART:20270107T100000 | RRULE:FREQ=DAILY;INTERVAL=3`),
  );
  await upload(page, vcalendar(rules.join('\r\n')));
  await page.getByRole('switch', { name: 'Bring in all their dates' }).tap();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toBeVisible();
  await answer(page, 'Cancel');
  await expect(page.getByRole('button', { name: /^Import \.ics/ })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(await storedPlan(page)).toEqual(PLAN);
});

test('its code comes after the launch, and then works offline, for any year', async ({
  page,
  context,
}) => {
  await openApp(page);
  const script = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.js'));
  await page.clock.fastForward(10_000);
  expect(await (await (await script).response()).text()).toContain('VCALENDAR');

  await context.setOffline(true);
  const far = 'DTSTART;TZID=America/New_York:20600701T100000';
  await upload(page, vcalendar(vevent(`UID:a | ${far} | DTEND:20600701T150000Z`)));
  await answer(page, 'Confirm');
  expect((await storedPlan(page)).events).toMatchObject([{ endAt: '2060-07-01T11:00' }]);
});
