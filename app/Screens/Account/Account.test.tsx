import { authApi, serviceUrl, UnauthorisedError } from '@Services/authApi';
import { storage } from '@Services/storage';
import { forgetSession, useAccount } from '@Store/accountStore';
import { answer } from '@test/answer';
import { anEvent, aPlan } from '@test/plans';
import { press, renderApp, settle, storedPlan } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteItemAsync, keychain, setItemAsync } from 'expo-secure-store';

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const OFFLINE = new Error("Couldn't reach the sign-in service");
const plan = aPlan([anEvent('Dentist', '2027-01-06T15:00', '16:00')]);

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openForm() {
  await renderApp({ plan });
  await press('Settings', 'tab');
  await press(/^Sign in \/ create account/);
}

async function signIn() {
  type('Email', ADA.email);
  type('Password', ADA.password);
  await press('Sign in');
}

async function askToDelete() {
  await press('Delete account');
  await answer('Delete account');
}

async function confirmWithPassword() {
  type('Password', ADA.password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await settle();
}

beforeEach(async () => {
  await forgetSession();
  jest.clearAllMocks();
  serviceUrl.mockReturnValue('https://accounts.example.com');
});

test('signing in keeps the token in the keychain alone, and returns to Settings', async () => {
  await openForm();
  await signIn();

  expect(authApi.login).toHaveBeenCalledWith(ADA);
  expect(screen.getByRole('button', { name: 'Sign out' })).toHaveTextContent(/ada@example.com/);
  expect([...keychain.values()].join()).toContain('token-1');
  const stored = storage.getAllKeys().map((key) => storage.getString(key));
  expect(stored.join()).toContain(ADA.email);
  expect(stored.join()).not.toMatch(/token-1|correct horse/);
});

test('each field shows its own problem, and a new password needs 8 characters', async () => {
  await openForm();
  await press('Sign in');
  expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();

  await press('Create account', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
  type('Email', 'ada@example');
  type('Password', 'short');
  await press('Create account');
  expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a password of at least 8 characters.')).toBeOnTheScreen();
  expect(authApi.register).not.toHaveBeenCalled();
});

test('a sign-in that cannot be stored leaves a guest, who can try again', async () => {
  setItemAsync.mockRejectedValueOnce(new Error('Keystore failure'));
  await openForm();
  await signIn();
  expect(screen.getByText(/^Couldn't save the sign-in/)).toBeOnTheScreen();
  expect(useAccount.getState().isGuest).toBe(true);

  await press('Sign in');
  expect(useAccount.getState().isGuest).toBe(false);
});

test('a slow sign-in is sent once, and its answer does not move a user who has left', async () => {
  let reply;
  authApi.login.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  await openForm();
  await signIn();
  await press('Sign in');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await press('Back');
  await press(/^Categories/);
  reply({ userId: 'user-1', email: ADA.email, token: 'token-1' });
  await settle();

  expect(authApi.login).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Signed in as ada@example.com')).toBeOnTheScreen();
  expect(screen.getByTestId('categories-screen')).toBeOnTheScreen();
});

test('a slow sign-in that answers after a wipe is ended, and leaves nothing', async () => {
  let reply;
  authApi.login.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
  await openForm();
  await signIn();
  await press('Back');
  await press('Wipe local data');
  await answer('Wipe local data');
  reply({ userId: 'user-1', email: ADA.email, token: 'token-1' });
  await settle();

  expect(screen.getByTestId('setup-screen')).toBeOnTheScreen();
  expect(screen.queryByTestId('message')).toBeNull();
  expect(useAccount.getState().isGuest).toBe(true);
  expect([storage.getAllKeys(), keychain.size]).toEqual([[], 0]);
  expect(authApi.logout).toHaveBeenCalledWith('token-1');
});

test('a build with no service says so, and asks for no password', async () => {
  serviceUrl.mockReturnValue(null);
  await openForm();
  expect(screen.getByText(/^Sign-in is not set up in this build/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

describe('signed in', () => {
  beforeEach(async () => {
    await openForm();
    await signIn();
  });

  test('signing out needs neither the service nor the keychain to agree', async () => {
    authApi.logout.mockRejectedValueOnce(OFFLINE);
    deleteItemAsync.mockRejectedValueOnce(new Error('Keychain locked'));
    await press(/^Sign out/);

    expect(authApi.logout).toHaveBeenCalledWith('token-1');
    expect(useAccount.getState()).toEqual({ userId: null, email: null, isGuest: true });
    expect(storedPlan()).toEqual(plan);
  });

  test('backing out of a deletion deletes nothing', async () => {
    await press('Delete account');
    await press('Cancel');
    expect(authApi.deleteAccount).not.toHaveBeenCalled();
  });

  test('a deletion that fails after the password is not reported as done', async () => {
    authApi.deleteAccount
      .mockRejectedValueOnce(new UnauthorisedError('Your session has ended.'))
      .mockRejectedValueOnce(OFFLINE);
    await askToDelete();
    await confirmWithPassword();
    expect(screen.getByText(OFFLINE.message)).toBeOnTheScreen();
    expect(screen.queryByText(/Account deleted/)).toBeNull();
    expect(useAccount.getState().isGuest).toBe(false);

    await confirmWithPassword();
    await answer('Keep my plan');
    expect(useAccount.getState().isGuest).toBe(true);
    expect(keychain.size).toBe(0);
    expect(storedPlan()).toEqual(plan);
  });

  test("another user's token is never used to delete", async () => {
    keychain.set('session', 'user-2 token-2');
    await askToDelete();

    expect(authApi.deleteAccount).not.toHaveBeenCalled();
    expect(screen.getByText(/Enter the password for ada@example.com/)).toBeOnTheScreen();
  });
});
