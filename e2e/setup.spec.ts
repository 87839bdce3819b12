import { button, choose, expect, expectAccessible, openApp, test } from './support/app';

test('the chosen theme is painted before the app loads', async ({ page }) => {
  await openApp(page, { entries: {} });
  await choose(page, 'Dark');
  await expectAccessible(page);
  await button(page, 'Continue as guest').tap();
  await expect(page.getByTestId('clock-screen')).toBeVisible();

  await page.route('**/*.js', (route) => route.fulfill({ contentType: 'text/javascript' }));
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(48, 51, 52)');
});
