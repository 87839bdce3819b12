import { createMMKV } from 'react-native-mmkv';

// By default MMKV discards everything after a checksum error.
export const storage = createMMKV({ id: 'planner', recoveryStrategy: 'recover-on-error' });
