import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { createPhoneSystem } from './phoneSystem';

/** The system that the mocked libraries talk to. It is reset before each test. */
export const phone = createPhoneSystem(Platform.OS);

export const setZone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
