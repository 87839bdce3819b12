import * as messages from '@Services/messages';
import { dump, launchWith, leaveRoom } from '@test/storage';

import { areSettingsUnreadable, noteDrag, updateSettings, useSettings } from './settingsStore';

test('a field that the stored settings lack takes its default, and resets no other', () => {
  launchWith({ settings: '{"clockFormat":"12","onboarded":true}' });
  expect(useSettings.getState()).toMatchObject({
    clockFormat: '12',
    onboarded: true,
    theme: 'system',
    hasDragged: false,
  });
  expect(areSettingsUnreadable()).toBe(false);
  updateSettings({ theme: 'dark' });
  expect(Object.keys(dump())).toEqual(['settings']);
});

test.each([
  ['{"clockFormat":"10","onboarded":true}', true],
  ['{"onboarded":tr', false],
])('of %s the readable fields are kept, and the original is set aside', (settings, onboarded) => {
  launchWith({ settings });
  updateSettings({ theme: 'dark' });
  expect(useSettings.getState()).toMatchObject({ theme: 'dark', clockFormat: '24', onboarded });
  expect(Object.values(dump())).toContain(settings);
});

test('with storage full a choice is refused aloud, and a first drag is noted in silence', () => {
  launchWith({ settings: '{"onboarded":true}' });
  const limit = leaveRoom(0);
  const showFailure = jest.spyOn(messages, 'showFailure').mockImplementation(() => {});
  noteDrag();
  expect(useSettings.getState().hasDragged).toBe(true);
  expect(showFailure).not.toHaveBeenCalled();
  updateSettings({ theme: 'dark' });
  expect(useSettings.getState().theme).toBe('system');
  expect(showFailure).toHaveBeenCalledTimes(1);
  limit.mockRestore();
});
