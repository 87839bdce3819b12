import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from '@playwright/test';

import { aPlan, storedEntries } from '../../test/plans';

export { expect };

/** Any console error or uncaught exception, in any tab, fails the test. */
export const test = base.extend({
  /** Patterns for errors that a test provokes, such as the browser's own for a refused request. */
  expectedErrors: [[], { option: true }],
  context: async ({ context, expectedErrors }, run) => {
    const errors = [];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (event) => errors.push(String(event.error().stack)));
    await run(context);
    expect(errors.filter((text) => !expectedErrors.some((known) => known.test(text)))).toEqual([]);
  },
});

/** Stores the entries before the first load only, so that a reload keeps changes. */
export const seedStorage = (page, entries) =>
  page.addInitScript((seed) => {
    if (localStorage.getItem('seeded')) return;
    localStorage.setItem('seeded', 'yes');
    for (const [key, value] of Object.entries(seed)) localStorage.setItem(`planner\\${key}`, value);
  }, entries);

/** Opens the app at the instant `now`. */
export async function openApp(page, options = {}) {
  const { plan = aPlan(), settings = {}, now = '2027-01-06T10:10Z' } = options;
  const { entries = storedEntries(plan, settings) } = options;
  await page.clock.install({ time: new Date(now) });
  await seedStorage(page, entries);
  await page.goto('/');
  await expect(page.getByTestId(/-screen$/).first()).toBeVisible();
}

/** The plan as the next launch would read it. */
export const storedPlan = (page) =>
  page.evaluate(() => {
    const read = (key) => JSON.parse(localStorage.getItem(`planner\\${key}`));
    const head = read('plan.head');
    const keysOf = (name) =>
      head.format === 1
        ? [head[name]]
        : (head[name].match(/\S+/g) ?? []).map((id) => `plan.${name}.${id}`);
    const [events, exceptions, categories] = ['events', 'exceptions', 'categories'].map((name) =>
      keysOf(name).flatMap(read),
    );
    return { events, exceptions, categories };
  });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).tap();

export const openTab = (page, name) => page.getByRole('tab', { name }).tap();

/** Taps an option in the open sheet, whatever line it has under it, and waits for the sheet to leave. */
export async function answer(page, name) {
  const sheet = page.getByRole('dialog');
  const option = button(sheet, name).or(sheet.locator(`[aria-label^="${name}, "]`));
  await option.tap();
  await expect(option).toHaveCount(0);
}

export async function expectAccessible(page) {
  // Contrast is measured on what is painted, so let fades finish.
  await page.waitForTimeout(500);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}
