import { anEvent, aPlan, repeat } from '../test/plans';
import { Timetable } from '../test/timetable';
import { answer, button, expect, openApp, storedPlan, test } from './support/app';
import { expectDays, turnDays } from './support/days';
import { fingerOn } from './support/dial';
import { details, editor, fillEditor, openDetails, openEditor, save } from './support/editor';

const RUN = 'Run, 10:00 to 11:00';
const LATER = 'Run, 10:30 to 11:30';
const times = (count, label) => Array(count).fill(label);

/** Opens the Clock on the first day of a series. */
const openSeries = (page, recurrence = repeat('daily', { count: 5 }), date = '2027-01-06') =>
  openApp(page, {
    plan: aPlan([anEvent('Run', `${date}T10:00`, '11:00', { recurrence })]),
    now: `${date}T08:00Z`,
  });

async function edit(page, values, scope) {
  await openEditor(page, '10:45');
  await fillEditor(page, values);
  await save(page, scope);
  await button(details(page), 'Back').tap();
}

async function remove(page, scope) {
  await openDetails(page, '10:45');
  await button(details(page), 'Delete').tap();
  await answer(page, scope);
}

async function expectScopes(page, scopes, reason) {
  await button(editor(page), 'Save').tap();
  const prompt = page.getByRole('dialog');
  await expect(prompt.getByRole('button')).toHaveText([
    ...scopes.map((scope) => new RegExp(`^${scope}`)),
    'Cancel',
  ]);
  await expect(prompt).toContainText(reason);
}

/** Checks each answer of the open prompt, with the line under it. */
async function expectPrompt(page, title, answers) {
  const prompt = page.getByRole('dialog');
  await expect(prompt).toContainText(title);
  const names = () =>
    prompt
      .getByRole('button')
      .evaluateAll((all) => all.map((one) => one.ariaLabel ?? one.innerText));
  await expect.poll(names).toEqual([...answers, 'Cancel']);
}

const expectStored = (page, lines) =>
  expect.poll(async () => new Timetable(await storedPlan(page)).lines()).toEqual(lines);

test('acceptance 6: Recurrence', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, {
    title: 'Standup',
    date: '2027-01-11',
    start: '09:00',
    repeat: 'Weekdays',
    count: 5,
  });
  await expect(editor(page)).toContainText('Every weekday, 5 times, until Fri 15 Jan');
  await save(page);

  await turnDays(page, -3);
  const none = times(3, null);
  await expectDays(page, [...none, ...times(5, 'Standup, 09:00 to 09:30'), ...none]);
});

test('acceptance 7: Scoped delete', async ({ page }) => {
  await openSeries(page, repeat('weekly'));
  await turnDays(page, 7);
  await remove(page, 'This event');
  await expectDays(page, [null]);
  await turnDays(page, 7);
  await expectDays(page, [RUN]);

  await page.reload();
  await expectDays(page, [RUN, ...times(7, null)]);
});

test('weekdays started on a weekend begin on Monday, and "until" includes its day', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Run', date: '2027-01-09', start: '10:00', end: '11:00' });
  await fillEditor(page, { repeat: 'Weekdays', until: '2027-01-12' });
  await expect(editor(page)).toContainText('this begins on Mon 11 Jan');
  await save(page);

  await turnDays(page, -2);
  await expectDays(page, [null, null, RUN, RUN, null]);
});

test('editing the fifth of five with "This and following" leaves five', async ({ page }) => {
  await openSeries(page);
  await turnDays(page, 4);
  await edit(page, { start: '10:30' }, 'This and following');
  await turnDays(page, -4);
  await expectDays(page, [...times(4, RUN), LATER, null]);
});

test('a new time for "All" keeps the days, the deletions and the exceptions', async ({ page }) => {
  await openSeries(page);
  await edit(page, { title: 'Race' }, 'This event');
  await turnDays(page, 1);
  await remove(page, 'This event');
  await turnDays(page, 2);
  await edit(page, { start: '15:00' }, 'This event');
  await turnDays(page, -1);
  await edit(page, { start: '10:30' }, 'All');

  await turnDays(page, -2);
  await expectDays(page, ['Race, 10:30 to 11:30', null, LATER, 'Run, 15:00 to 16:00', LATER, null]);
});

test('a new date for "All" shifts the series, its exceptions and its "until"', async ({ page }) => {
  await openSeries(page, repeat('daily', { until: '2027-01-09' }));
  await turnDays(page, 2);
  await remove(page, 'This event');
  await turnDays(page, -1);
  await edit(page, { date: '2027-01-09' }, 'All');

  await turnDays(page, -2);
  await expectDays(page, [null, RUN, RUN, null, RUN, null]);
});

test('monthly on the 31st moves to the 28th as a series, but back only alone', async ({ page }) => {
  await openSeries(page, repeat('monthly', { until: '2027-03-31' }), '2027-01-31');
  await edit(page, { date: '2027-01-28' }, 'All');
  await openEditor(page, '10:45');
  await fillEditor(page, { date: '2027-01-30' });
  await expectScopes(page, ['This event'], 'Not every month has');
  await answer(page, 'This event');
  await expectStored(
    page,
    ['01-30', '02-28', '03-28'].map((date) => `${date} 10:00-11:00 Run`),
  );
});

test('a weekdays series offers only the scopes that can hold the change', async ({ page }) => {
  await openSeries(page, repeat('weekdays'));
  await openEditor(page, '10:45');
  await fillEditor(page, { date: '2027-01-09' });
  await expectScopes(page, ['This event'], 'always falls on Monday to Friday');
  await answer(page, 'Cancel');

  await fillEditor(page, { repeat: 'Weekly' });
  await expectScopes(page, ['This and following', 'All'], 'The repeat belongs to the series');
});

test('a daily event keeps its time across the clock change', async ({ page }) => {
  await openApp(page, { now: '2027-03-27T08:00Z' });
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Dinner', start: '19:00', repeat: 'Daily' });
  await save(page);
  await expectDays(page, times(3, 'Dinner, 19:00 to 19:30'));
});

test("Duplicate turns a Monday class into Wednesday's, without its UID or exceptions", async ({
  page,
}) => {
  const more = { recurrence: repeat('weekly', { count: 5 }), icsUid: 'class@school' };
  const skipped = {
    eventId: 'Class',
    originalStart: '2027-01-25T10:00',
    kind: 'deleted',
    override: null,
  };
  await openApp(page, {
    plan: aPlan([anEvent('Class', '2027-01-04T10:00', '11:00', more)], [skipped]),
    now: '2027-01-18T08:00Z',
  });
  await openEditor(page, '10:45', 'Duplicate');
  await fillEditor(page, { date: '2027-01-20' });
  await expect(editor(page)).toContainText('Every Wednesday, 3 times, until Wed 3 Feb');
  expect((await storedPlan(page)).events).toHaveLength(1);
  await save(page);

  await expectDays(page, ['Class, 10:00 to 11:00']);
  const { events, exceptions } = await storedPlan(page);
  expect(events[1]).toMatchObject({ icsUid: null, startAt: '2027-01-20T10:00' });
  expect(exceptions).toEqual([skipped]);
});

test('a term survives a room change, a moved class, a cancelled week and a new time', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-11T07:00Z' });
  await button(page, 'Add event').tap();
  await fillEditor(page, {
    title: 'Maths',
    start: '10:00',
    end: '11:00',
    repeat: 'Weekly',
    count: 5,
  });
  await save(page);

  await turnDays(page, 7);
  await edit(page, { location: 'B2' }, 'This and following');
  await edit(page, { date: '2027-01-19' }, 'This event');
  await turnDays(page, 6);
  await openDetails(page, '10:45');
  await expect(details(page)).toContainText('Every Monday, 5 times, until Mon 8 Feb');
  await button(details(page), 'Delete').tap();
  await expectPrompt(page, 'Delete “Maths”?', [
    'This event, Mon 25 Jan',
    'This and following, 3 events, to Mon 8 Feb',
    'All, 5 events',
  ]);
  await answer(page, 'This event');

  const finger = await fingerOn(page);
  await turnDays(page, 14);
  await finger.drag('10:30', 240);
  await answer(page, 'This event');
  await turnDays(page, -7);
  await finger.drag('10:30', 60);
  await expectPrompt(page, 'Move “Maths” to 11:00–12:00', [
    'This event, Mon 1 Feb',
    'This and following, 1 event, on Mon 1 Feb. 1 keeps its own time.',
    'All, 3 events. 1 keeps its own time.',
  ]);
  await answer(page, 'All');
  await expectDays(page, ['Maths, 11:00 to 12:00']);
  await expectStored(page, [
    '01-11 11:00-12:00',
    '01-19 11:00-12:00 B2',
    '02-01 11:00-12:00 B2',
    '02-08 14:00-15:00 B2',
  ]);

  await openDetails(page, '11:30');
  await button(details(page), 'Delete').tap();
  await answer(page, 'All');
  await expectStored(page, []);
});

test('a Monday, Wednesday and Friday class is one series, whose Wednesday can move', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-11T07:00Z' });
  await button(page, 'Add event').tap();
  await fillEditor(page, {
    title: 'Maths',
    start: '10:00',
    end: '11:00',
    repeat: 'Weekly',
    count: 5,
  });
  for (const name of ['Wednesday', 'Friday'])
    await editor(page).getByRole('checkbox', { name }).tap();
  await save(page);

  await turnDays(page, 2);
  await openEditor(page, '10:45');
  await fillEditor(page, { date: '2027-01-15' });
  await expectScopes(page, ['This event'], 'already falls on that day');
  await answer(page, 'Cancel');
  await fillEditor(page, { date: '2027-01-14' });
  await button(editor(page), 'Save').tap();
  await expectPrompt(page, 'Move “Maths” to Thu 14 Jan', [
    'This event, Wed 13 Jan',
    'This and following, 2 events, to Thu 21 Jan. Wednesdays become Thursdays.',
    'All, 2 events. Wednesdays become Thursdays.',
  ]);
  await answer(page, 'All');
  await expect(details(page)).toContainText('Every Mon, Thu and Fri, 5 times, until Thu 21 Jan');
  const dates = ['01-11', '01-14', '01-15', '01-18', '01-21'];
  await expectStored(
    page,
    dates.map((date) => `${date} 10:00-11:00`),
  );
});

test('a count is the whole series’, and a repeat that stops says what it removes', async ({
  page,
}) => {
  await openSeries(page, repeat('daily', { count: 10 }));
  await turnDays(page, 4);
  await edit(page, { location: 'Park' }, 'This and following');
  await edit(page, { count: 9 }, 'This and following');
  expect(new Timetable(await storedPlan(page)).lines()).toHaveLength(9);

  await openEditor(page, '10:45');
  await fillEditor(page, { until: '2027-01-08' });
  await button(editor(page), 'Save').tap();
  await expect(editor(page)).toContainText('The last day cannot be before this event.');
  await fillEditor(page, { repeat: 'None' });
  await button(editor(page), 'Save').tap();
  await expectPrompt(page, 'Stop repeating “Run”', [
    'This and following, This event stays. 4 are removed.',
    'All, This event stays. 8 are removed.',
  ]);
  await answer(page, 'All');
  await expectStored(page, ['01-10 10:00-11:00 Run Park single']);
});
