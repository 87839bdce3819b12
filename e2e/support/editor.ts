import { answer, button, choose, expect } from './app';
import { fingerOn } from './dial';

export const editor = (page) => page.getByTestId('editor-screen');

export const field = (page, label) => editor(page).getByLabel(label, { exact: true });

export const details = (page) => page.getByTestId('details-screen');

/** Taps the arc at `HH:mm` on the 24-hour dial. */
export async function openDetails(page, time) {
  await (await fingerOn(page)).tap(time);
  await expect(details(page)).toBeVisible();
}

export async function openEditor(page, time, action = 'Edit') {
  await openDetails(page, time);
  await button(details(page), action).tap();
}

const chooseIn = (page, group, name) =>
  choose(editor(page).getByRole('radiogroup', { name: group, exact: true }), name);

/**
 * Sets the given fields of the open editor. Dates are `YYYY-MM-DD` and times `HH:mm`; `category`,
 * `color` and `repeat` are the labels of their choices; `days` names the day chips to tap; `until`
 * or `count` ends the repeat.
 */
export async function fillEditor(page, values) {
  const { title, date, start, end, location, notes } = values;
  const typed = {
    Title: title,
    Date: date,
    Start: start,
    End: end,
    Location: location,
    Notes: notes,
  };
  for (const [label, value] of Object.entries(typed)) {
    if (value !== undefined) await field(page, label).fill(value);
  }
  const { endsNextDay, category, color, repeat, days = [], until, count } = values;
  if (endsNextDay !== undefined) await field(page, 'Ends next day').setChecked(endsNextDay);
  if (category) await chooseIn(page, 'Category', category);
  if (color) await chooseIn(page, 'Colour', color);
  if (repeat) await chooseIn(page, 'Repeat', repeat);
  for (const name of days) await editor(page).getByRole('checkbox', { name }).tap();
  if (until) {
    await chooseIn(page, 'Repeat ends', 'On a date');
    await field(page, 'Last day').fill(until);
  }
  if (count !== undefined) {
    await chooseIn(page, 'Repeat ends', 'After a count');
    await field(page, 'Number of times').fill(String(count));
  }
}

/** Taps Save, then `scope` if one is to be asked for, and waits for the editor to close. */
export async function save(page, scope?) {
  await button(editor(page), 'Save').tap();
  if (scope) await answer(page, scope);
  await expect(editor(page)).toHaveCount(0);
}
