import { anEvent, aPlan } from '../test/plans';
import { answer, button, expect, expectAccessible, openApp, storedPlan, test } from './support/app';
import { expectDays } from './support/days';
import { arc } from './support/dial';
import {
  details,
  editor,
  field,
  fillEditor,
  openDetails,
  openEditor,
  save,
} from './support/editor';

const LUNCH = { plan: aPlan([anEvent('Lunch', '2027-01-06T12:00', '13:00')]) };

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

test('acceptance 11: Invalid time', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Sleep', start: '22:00', end: '06:00', notes: 'Far down' });
  await button(page, 'Save').tap();

  await expect(editor(page).getByText('The end must be after the start.')).toBeInViewport();
  await expectAccessible(page);
  expect((await storedPlan(page)).events).toEqual([]);

  await button(page, 'End the next day').tap();
  await expect(field(page, 'Ends next day')).toBeChecked();
  await save(page);
  await expect(arc(page, /^Sleep/)).toHaveCount(1);
  await button(page, 'Next day').tap();
  await expect(arc(page, /^Sleep/)).toHaveCount(1);
});

test('an event that ends at midnight belongs to one day', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Read', start: '23:30' });
  await expect(field(page, 'End')).toHaveValue('00:00');
  await save(page);
  await expectDays(page, ['Read, 23:30 to 00:00', null]);
});

test('on a small phone a blocked Save brings the first error into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { settings: { theme: 'dark' } });
  await button(page, 'Add event').tap();
  await fillEditor(page, { location: 'x'.repeat(201), notes: 'Far down' });
  await button(page, 'Save').tap();
  await expect(page.getByText('Give the event a title.')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await fillEditor(page, { title: 'Named' });
  await button(page, 'Save').tap();
  await expect(page.getByText(/location to 200 characters/)).toBeInViewport({ ratio: 1 });
});

test('a failed write is shown in the form, and Save works once there is room', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Dentist' });
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Full at this size; a smaller piece may still fit.
      }
    }
  });
  await button(page, 'Save').tap();
  await expect(editor(page).getByText(/Couldn't save/)).toBeInViewport();
  expect((await storedPlan(page)).events).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await save(page);
  await expectDays(page, ['Dentist, 10:30 to 11:00']);
});

test('a save keeps what another tab changed meanwhile', async ({ page, context }) => {
  await openApp(page, LUNCH);
  await openEditor(page, '12:30');
  await fillEditor(page, { title: 'Lunch with Mina' });

  const other = await context.newPage();
  await openApp(other);
  await openEditor(other, '12:30');
  await fillEditor(other, { start: '12:15', location: 'Canteen' });
  await save(other);

  await page.bringToFront();
  await save(page);
  await expect(details(page)).toContainText(/Lunch with Mina.*12:15–13:15.*Canteen/);
});

test('the details say so when another tab deletes their event', async ({ page, context }) => {
  await openApp(page, LUNCH);
  await openDetails(page, '12:30');
  await expect(page.getByRole('timer')).toHaveAccessibleName('Starts in 1 hour 50 minutes');
  await expectAccessible(page);

  const other = await context.newPage();
  await openApp(other);
  await openDetails(other, '12:30');
  await button(other, 'Delete').tap();
  await answer(other, 'Delete event');

  await page.bringToFront();
  await expect(details(page)).toContainText('This event no longer exists');
});

test('the undo message covers no button of the details or the editor', async ({ page }) => {
  await openApp(page, LUNCH);
  await openEditor(page, '12:30');
  await fillEditor(page, { title: 'Brunch' });
  await save(page);

  const message = await page.getByTestId('message').boundingBox();
  const edit = await button(details(page), 'Edit').boundingBox();
  expect(message.y + message.height).toBeLessThanOrEqual(edit.y);
  await button(details(page), 'Edit').tap();
  await expect(page.getByTestId('message')).toHaveCount(0, { timeout: 3000 });
});
