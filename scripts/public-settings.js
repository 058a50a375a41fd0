/** The settings that Expo writes into the code, as a key for whatever caches that code. */
exports.publicSettings = () =>
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .join();
