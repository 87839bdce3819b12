jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});

// The local stand-in for the service: one fixed user. A test makes a call fail on demand.
jest.mock('@Services/authApi', () => {
  const session = { userId: 'user-1', email: 'ada@example.com', token: 'token-1' };
  return {
    ...jest.requireActual('@Services/authApi'),
    serviceUrl: jest.fn(() => 'https://accounts.example.com'),
    authApi: {
      register: jest.fn(async () => session),
      login: jest.fn(async () => session),
      logout: jest.fn(async () => undefined),
      deleteAccount: jest.fn(async () => undefined),
    },
  };
});
