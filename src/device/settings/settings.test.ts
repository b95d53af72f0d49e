import AsyncStorage from '@react-native-async-storage/async-storage';

import { settings } from '.';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('remembers and forgets a setting', async () => {
  await settings.set('markUp', '15');
  expect(await settings.get('markUp')).toBe('15');
  await settings.set('markUp', null);
  expect(await settings.get('markUp')).toBeNull();
});

it('never fails the action that uses it', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read manifest'));
  await expect(settings.set('markUp', '15')).resolves.toBeUndefined();
  await expect(settings.get('markUp')).resolves.toBeNull();
});
