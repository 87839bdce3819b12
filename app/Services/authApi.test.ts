const { authApi, UnauthorisedError } = jest.requireActual('./authApi');

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const UNREACHABLE = new Error("Couldn't reach the sign-in service");
const never = () => new Promise(() => undefined);

const answerWith = (status, text) =>
  fetch.mockResolvedValue({ status, json: async () => JSON.parse(text) });

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn();
});

test.each([400, 401, 409, 429])("a %i gives the service's own message", async (status) => {
  answerWith(status, '{"message":"Its own words."}');
  const error = await authApi.register(ADA).catch((thrown) => thrown);

  expect(error.message).toBe('Its own words.');
  expect(error instanceof UnauthorisedError).toBe(status === 401);
});

test.each([
  [500, '{"message":"A stack trace"}'],
  [404, '{"message":"There is no such call."}'],
  [401, '<html>Proxy login</html>'],
  [401, '{}'],
  [200, '<html>Join our Wi-Fi</html>'],
  [200, '{"ok":true}'],
])('a %i with %s neither signs in nor counts as a deletion', async (status, text) => {
  answerWith(status, text);
  await expect(authApi.login(ADA)).rejects.toEqual(UNREACHABLE);
  await expect(authApi.deleteAccount('token', { userId: 'user-1' })).rejects.toEqual(UNREACHABLE);
});

test.each([
  ['no answer', never],
  ['a body that never ends, even when aborted', async () => ({ status: 200, json: never })],
])('it gives up after ten seconds on %s', async (_, respond) => {
  fetch.mockImplementation(respond);
  const onFailure = jest.fn();
  authApi.login(ADA).catch(onFailure);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(UNREACHABLE);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a deletion that is confirmed after the timeout is reported then', async () => {
  let respond;
  fetch.mockReturnValue(new Promise((resolve) => (respond = resolve)));
  const [onFailure, onLateSuccess] = [jest.fn(), jest.fn()];
  authApi.deleteAccount('token', { userId: 'user-1', onLateSuccess }).catch(onFailure);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onFailure).toHaveBeenCalledWith(UNREACHABLE);
  expect(onLateSuccess).not.toHaveBeenCalled();

  respond({ status: 204 });
  await jest.advanceTimersByTimeAsync(0);
  expect(onLateSuccess).toHaveBeenCalledTimes(1);
});

test('a release build with no address sends nothing, and says why', async () => {
  const release = jest.replaceProperty(global, '__DEV__', false);
  const calls = [
    authApi.register(ADA),
    authApi.login(ADA),
    authApi.logout('token'),
    authApi.deleteAccount('token', { userId: 'user-1' }),
  ];
  release.restore();

  for (const { reason } of await Promise.allSettled(calls)) {
    expect(reason).toEqual(new Error('Sign-in is not set up in this build.'));
  }
  expect(fetch).not.toHaveBeenCalled();
});
