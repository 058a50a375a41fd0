export const crash = {
  title: 'Something went wrong',
  message: 'The app hit a problem. Your saved scans are safe.',
} as const;
