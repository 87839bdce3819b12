import { anEvent, aPlan } from '../test/plans';
import {
  answer,
  button,
  choose,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
  test,
} from './support/app';
import { editor, fillEditor, save } from './support/editor';

const [INDIGO, YELLOW, GREY, OWN] = ['#7C93FF', '#F2CF5B', '#A9B0B3', '#123456'];

const filing = async (page) =>
  (await storedPlan(page)).events.map(({ categoryId, color }) => [categoryId, color]);

async function openWork(page) {
  const plan = aPlan([
    anEvent('Standup', '2027-01-06T09:00', '09:30'),
    anEvent('Launch', '2027-01-06T14:00', '15:00', { color: OWN }),
  ]);
  await openApp(page, { plan });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Categories/ }).tap();
  await page.getByRole('button', { name: /Work.*2 events/ }).tap();
}

test('a recolour reaches the events that wore the colour, and no other', async ({ page }) => {
  await openWork(page);
  await expectAccessible(page);
  await choose(page, 'Yellow');
  await page.getByLabel('Name', { exact: true }).fill('Office');
  await answer(page, 'Save category');

  await expect(page.getByRole('button', { name: /Office.*2 events/ })).toBeVisible();
  await expectAccessible(page);
  expect(await filing(page)).toEqual([
    ['work', YELLOW],
    ['work', OWN],
  ]);
});

test('deleting moves the events to Uncategorised, until it is undone', async ({ page }) => {
  await openWork(page);
  await button(page, 'Delete category').tap();
  await answer(page, 'Delete');
  await expect(page.getByTestId('categories-screen')).toContainText('Uncategorised2 events');
  expect(await filing(page)).toEqual([
    [null, GREY],
    [null, OWN],
  ]);

  await button(page, 'Undo').tap();
  await expect(page.getByRole('button', { name: /Work.*2 events/ })).toBeVisible();
  expect(await filing(page)).toEqual([
    ['work', INDIGO],
    ['work', OWN],
  ]);
});

test('a category made in the editor is chosen, and tints the form', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add event').tap();
  await fillEditor(page, { title: 'Choir' });
  await button(page, 'New category').tap();
  await choose(page.getByRole('dialog'), 'Yellow');
  await page.getByLabel('Name', { exact: true }).fill('Music');
  await answer(page, 'Add category');

  await expect(editor(page).getByRole('radio', { name: 'Music' })).toBeChecked();
  await expect(button(editor(page), 'Save')).toHaveCSS('background-color', 'rgb(242, 207, 91)');
  await save(page);
  expect(await filing(page)).toEqual([[(await storedPlan(page)).categories.at(-1).id, YELLOW]]);
});
