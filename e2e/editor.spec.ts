import { button, expect, expectAccessible, openApp, storedPlan, test } from './support/app';
import { fillEditor, save } from './support/editor';

test('every field of a new event is saved', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, {
    title: ' Night shift ',
    date: '2027-01-11',
    start: '22:00',
    end: '06:00',
    endsNextDay: true,
    category: 'Health',
    repeat: 'Every 2 weeks',
    count: 3,
    location: 'Ward 4',
    notes: 'Bring the badge.\nSide door.',
  });
  await expectAccessible(page);
  await save(page);

  expect((await storedPlan(page)).events).toMatchObject([
    {
      title: 'Night shift',
      startAt: '2027-01-11T22:00',
      endAt: '2027-01-12T06:00',
      categoryId: 'health',
      color: '#3DD68C',
      recurrence: { freq: 'biweekly', endType: 'count', until: null, count: 3 },
      location: 'Ward 4',
      notes: 'Bring the badge.\nSide door.',
    },
  ]);
});
