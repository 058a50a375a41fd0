export const processing = {
  working: { title: 'Reading the label', message: 'The photo stays on this device.' },
  slow: { title: 'Taking longer than usual', message: 'Keep waiting, or cancel without using a scan.' },
  interrupted: 'That scan was interrupted. Take or choose the photo again.',
} as const;
