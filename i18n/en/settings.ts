export const settings = {
  title: 'Settings',
  plan: 'Plan',
  scanning: 'Scanning',
  keepPhotos: { label: 'Keep photos', note: 'When off, new scans store only their results.' },
  theme: { title: 'Theme', system: 'Same as device', light: 'Light', dark: 'Dark' },
  about: 'About',
  dictionaryVersion: 'Dictionary version',
  appVersion: 'App version',
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes your scans, photos, settings and avoid list from this device, and signs you out. It cannot be undone. Your subscription is not cancelled.',
    confirm: 'Delete everything',
    done: 'All data deleted',
    failed: "Some data couldn't be deleted. Try again.",
  },
} as const;
