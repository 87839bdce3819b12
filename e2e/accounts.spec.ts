import { anEvent, aPlan } from '../test/plans';
import { test } from './support/accounts';
import {
  answer,
  button,
  choose,
  expect,
  expectAccessible,
  openApp,
  openTab,
  storedPlan,
} from './support/app';
import { confirmErase, tapRepeatedly } from './support/taps';

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const UNREACHABLE = "Couldn't reach the sign-in service";
const plan = aPlan([anEvent('Dentist', '2027-01-06T15:00', '16:00')]);

test.use({ expectedErrors: [/^Failed to load resource/] });

const row = (page, title) =>
  page.getByTestId('settings-screen').getByRole('button', { name: title });
const password = (page) => page.getByLabel('Password', { exact: true });
const formAlert = (page) => page.getByTestId('account-screen').getByRole('alert');

async function submit(page, action, user = ADA) {
  await choose(page, action);
  await page.getByLabel('Email').fill(user.email);
  await password(page).fill(user.password);
  await button(page, action).tap();
}

async function openForm(page) {
  await openTab(page, 'Settings');
  await row(page, 'Sign in / create account').tap();
}

async function openSignedIn(page) {
  await openApp(page, { plan });
  await openForm(page);
  await submit(page, 'Create account');
  await hideMessage(page, `Signed in as ${ADA.email}`);
}

const hideMessage = (page, text) => page.getByTestId('message').getByText(text).tap();

async function deleteAccount(page) {
  await row(page, 'Delete account').tap();
  await confirmErase(page, 'Delete account');
}

const browserStorage = (page) =>
  page.evaluate(() => ({
    lasting: JSON.stringify(localStorage),
    thisTab: Object.values(sessionStorage).join(),
  }));

test('register at first run, sign out, and sign in again', async ({ page, service }) => {
  await openApp(page, { entries: {} });
  await button(page, 'Sign in / create account').tap();
  await submit(page, 'Create account', { ...ADA, email: ' Ada@Example.com ' });
  await expect(page.getByTestId('clock-screen')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');
  await expect(row(page, 'Sign out')).toContainText(ADA.email);
  await expectAccessible(page);
  const { lasting, thisTab } = await browserStorage(page);
  expect(lasting).not.toContain(thisTab.slice(-43));

  await row(page, 'Sign out').tap();
  await hideMessage(page, 'Signed out');
  await expect.poll(() => service.log).toMatch(/"url":"\/auth\/logout".*\n.*"statusCode":204/);
  expect((await browserStorage(page)).thisTab).toBe('');

  await openForm(page);
  await submit(page, 'Create account');
  await expect(formAlert(page)).toContainText('That email address already has an account.');
  await submit(page, 'Sign in', { ...ADA, password: 'wrong horse' });
  await expect(formAlert(page)).toContainText('The email address or the password is wrong.');
  await expectAccessible(page);
  await password(page).fill(ADA.password);
  await password(page).press('Enter');
  await expect(row(page, 'Sign out')).toContainText(ADA.email);
});

test('deleting the account can keep the plan, however often it is tapped', async ({
  page,
  service,
}) => {
  await openSignedIn(page);
  expect(service.storedBytes().includes(ADA.email)).toBe(true);
  await row(page, 'Delete account').tap();
  await page.getByRole('checkbox').tap();
  // The offer to wipe arrives under these taps.
  await tapRepeatedly(button(page.getByRole('dialog'), 'Delete account'), [100, 400, 700]);
  await answer(page, 'Keep my plan');

  await expect(row(page, 'Sign in / create account')).toBeVisible();
  expect(service.storedBytes().includes(ADA.email)).toBe(false);
  expect(await storedPlan(page)).toEqual(plan);
});

test('deleting the account can wipe the device too', async ({ page, service }) => {
  await openSignedIn(page);
  await deleteAccount(page);
  await confirmErase(page, 'Wipe local data');

  await expect(page.getByTestId('setup-screen')).toBeVisible();
  expect(service.storedBytes().includes(ADA.email)).toBe(false);
  // Long enough for the reminders to have followed the plan.
  await page.clock.runFor(2000);
  expect(await browserStorage(page)).toEqual({ lasting: '{"seeded":"yes"}', thisTab: '' });
});

test('a new tab has no token, so deleting there asks for the password', async ({
  page: first,
  context,
  service,
}) => {
  await openSignedIn(first);
  const page = await context.newPage();
  await page.goto('/');
  await openTab(page, 'Settings');
  await deleteAccount(page);

  await password(page).fill('wrong horse');
  await button(page, 'Delete account').tap();
  await expect(formAlert(page)).toContainText('password is wrong');
  await expectAccessible(page);
  await password(page).fill(ADA.password);
  await button(page, 'Delete account').tap();
  await answer(page, 'Keep my plan');

  expect(service.storedBytes().includes(ADA.email)).toBe(false);
  await expect(row(first, 'Sign in / create account')).toBeVisible();
});

test('a session that the service has ended asks for the password', async ({ page, service }) => {
  await openSignedIn(page);
  const token = (await browserStorage(page)).thisTab.slice(-43);
  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${service.url}/auth/logout`, { method: 'POST', headers });
  await deleteAccount(page);

  await password(page).fill(ADA.password);
  await button(page, 'Delete account').tap();
  await confirmErase(page, 'Wipe local data');
  await expect(page.getByTestId('setup-screen')).toBeVisible();
  expect(service.storedBytes().includes(ADA.email)).toBe(false);
});

test('a stopped service fails a deletion, but not signing out', async ({ page, service }) => {
  await openSignedIn(page);
  await service.stop();
  await deleteAccount(page);
  await hideMessage(page, UNREACHABLE);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await row(page, 'Sign out').tap();
  await hideMessage(page, 'Signed out');
  await openForm(page);
  await submit(page, 'Sign in');
  await expect(formAlert(page)).toContainText(UNREACHABLE);
  await expect(password(page)).toHaveValue(ADA.password);
  expect(await storedPlan(page)).toEqual(plan);
});

test('a stalled service is given up on, and a guest carries on', async ({ page, service }) => {
  await openApp(page, { entries: {} });
  await button(page, 'Sign in / create account').tap();
  service.stall();
  await Promise.all([page.waitForRequest(/register/), submit(page, 'Create account')]);
  await expect(button(page, 'Create account')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(10_000);
  await expect(formAlert(page)).toContainText(UNREACHABLE);

  await button(page, 'Back').tap();
  await button(page, 'Continue as guest').tap();
  await openTab(page, 'Settings');
  await expect(row(page, 'Sign in / create account')).toBeVisible();
});

test('a deletion that answers after the timeout signs the app out then', async ({
  page,
  service,
}) => {
  await openSignedIn(page);
  service.stall();
  await Promise.all([page.waitForRequest(/\/account/), deleteAccount(page)]);
  await page.clock.fastForward(10_000);
  await expect(page.getByTestId('message')).toContainText(UNREACHABLE);

  service.resume();
  await expect(page.getByTestId('message')).toContainText('Account deleted');
  await expect(row(page, 'Sign in / create account')).toBeVisible();
  expect(await storedPlan(page)).toEqual(plan);
});

test('a deletion whose answer was lost is finished by a second try', async ({
  page,
  context,
  service,
}) => {
  await openSignedIn(page);
  const tokenless = await context.newPage();
  await tokenless.goto('/');
  await openTab(tokenless, 'Settings');
  await deleteAccount(tokenless);
  const token = (await browserStorage(page)).thisTab.slice(-43);
  const headers = { authorization: `Bearer ${token}` };
  await fetch(`${service.url}/account`, { method: 'DELETE', headers });

  await password(tokenless).fill(ADA.password);
  await button(tokenless, 'Delete account').tap();
  await answer(tokenless, 'Keep my plan');
  await expect(row(page, 'Sign in / create account')).toBeVisible();
});
