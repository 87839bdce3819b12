import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';
import { Platform } from 'react-native';

const APP = path.join(__dirname, '../app');

// A worklet that captures a Date or calls a plain function passes in Jest and in the browser, and
// throws on a phone. The dial's callbacks are compiled as worklets but never leave the JS thread
// (see Clock.test.tsx). Before adding a file here, check that it captures only numbers, strings
// and shared values.
test('only the files that have been checked hold worklets', () => {
  const withWorklets = readdirSync(APP, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) =>
      /reanimated|gesture-handler|worklet/.test(readFileSync(path.join(APP, file), 'utf8')),
    )
    .filter((file) => {
      const caller = { name: 'metro', platform: Platform.OS };
      return transformFileSync(path.join(APP, file), { caller }).code.includes('__closure');
    });
  expect(withWorklets.map((file) => path.basename(file))).toEqual([
    'useDialGesture.ts',
    'useWeekSwipe.ts',
  ]);
});
