export const actions = {
  rename: {
    title: 'Rename',
    message: 'Name the product to find it again in History.',
    field: 'Product name',
    tooLong: 'Use {{most}} characters or fewer.',
  },
  delete: {
    label: 'Delete',
    title: 'Delete this scan?',
    message: "Its result and photo will be removed from this device. This can't be undone.",
    confirm: 'Delete scan',
    done: 'Scan deleted',
    failed: "Couldn't delete this scan. Try again.",
  },
  rerun: {
    title: 'The dictionary has changed',
    message: 'This scan was rated with another version. Rating its stored text again uses no scan.',
    confirm: 'Rate again',
    done: 'Rated again: {{rating}}',
    noList: 'No ingredient list was found this time, so the result is unchanged.',
  },
  share: {
    title: 'Share',
    withText: 'Share image and text',
    imageOnly: 'Share image only',
    rating: 'Rating: {{rating}}.',
    red: 'Red: {{names}}.',
    orange: 'Orange: {{names}}.',
    downloaded: 'Image downloaded',
    copied: 'Image downloaded and summary copied',
    failed: "Couldn't share this scan. Try again.",
  },
} as const;
