import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { PALETTES } from '@/config/theme';
import { launchApp } from '../app';
import { unsupportedClasses } from '../native-styles';
import { pick, press } from '../scanning';

function expectStyled(ground) {
  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  // Only React Native's own components take class names on a phone. A browser is not so strict.
  expect(views.flatMap(({ props }) => props.className ?? props.contentContainerClassName ?? [])).toEqual([]);
  expect([...unsupportedClasses]).toEqual([]);

  expect(views.map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor)).toContain(ground);
}

let log;
beforeEach(() => (log = jest.spyOn(console, 'log')));
// NativeWind logs this when a change of class remounts a component.
afterEach(() => expect(log).not.toHaveBeenCalledWith(expect.stringContaining('upgrade warning')));

test('a scan, its sheet and its History row take their phone styles', async () => {
  await launchApp({ settings: { theme: 'dark' } });
  expectStyled(PALETTES.dark.backdrop);
  await pick(['Ingredients: sugar, whey, lecithin, zzqxv.']);
  expectStyled(PALETTES.dark.card);
  await press('Share');
  expectStyled(PALETTES.dark.card);
  await press('Cancel');
  await press('Back');
  await press('History');
  expectStyled(PALETTES.dark.card);
});

test.each([
  ['/', { onboardingDone: false }],
  ['/paywall', {}],
  ['/settings', {}],
  ['/avoid', {}],
])('%s takes its phone styles', async (url, settings) => {
  await launchApp({ url, settings });
  expectStyled(PALETTES.light.page);
});
