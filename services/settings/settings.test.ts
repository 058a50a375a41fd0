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
