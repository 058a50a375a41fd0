import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSettingsStore, DEFAULT_SETTINGS } from '.';

test('changes made at the same time are all kept', async () => {
  const store = createSettingsStore();
  await Promise.all([store.update({ theme: 'dark' }), store.update({ keepPhotos: false })]);
  expect(await createSettingsStore().read()).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
    keepPhotos: false,
  });
});

test.each(['{broken', 'null', '[1]'])('unreadable settings (%s) give the defaults', async (stored) => {
  await AsyncStorage.setItem('settings', stored);
  expect(await createSettingsStore().read()).toMatchObject({ keepPhotos: true, theme: 'system' });
});

test('one damaged field leaves the others alone', async () => {
  await AsyncStorage.setItem('settings', JSON.stringify({ theme: 7, keepPhotos: false }));
  expect(await createSettingsStore().read()).toMatchObject({ keepPhotos: false, theme: 'system' });
});

test('one damaged choice leaves the rest of the avoid list', async () => {
  await AsyncStorage.setItem('settings', '{"avoidedIds":["peanut",7],"avoidedKinds":["moon","egg"]}');
  expect(await createSettingsStore().read()).toMatchObject({ avoidedIds: ['peanut'], avoidedKinds: ['egg'] });
});

test('a change is refused when the stored settings could not be read, and they stay', async () => {
  const settings = createSettingsStore();
  await settings.update({ avoidedIds: ['peanut'] });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
  await expect(settings.update({ theme: 'dark' })).rejects.toThrow();
  expect((await settings.read()).avoidedIds).toEqual(['peanut']);
});
