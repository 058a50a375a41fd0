// Gives components their real phone styles, as Metro does. NativeWind leaves class names alone under Jest.
import { execFileSync } from 'node:child_process';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  },
);
injectData(cssToReactNativeRuntime(css.toString(), { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));

/** The classes drawn so far that have no meaning on a phone, each with the reason. */
export { warnings as unsupportedClasses } from 'react-native-css-interop/dist/runtime/native/globals';
