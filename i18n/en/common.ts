export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  retake: 'Retake',
  retry: 'Try again',
  save: 'Save',
  saveFailed: "Couldn't save that. Free up some storage and try again.",
  goToScan: 'Scan a label',
  notFound: { title: 'Nothing here', message: 'This link leads nowhere in the app.' },
  rating: { vegan: 'Vegan', possibly: 'Possibly vegan', not_vegan: 'Not vegan', unknown: 'Unknown' },
  status: { red: 'Not vegan', orange: 'Possibly vegan', green: 'Vegan', unknown: 'Not recognised' },
} as const;
