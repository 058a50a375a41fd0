export const diet = {
  avoid: {
    title: 'Avoid list',
    intro:
      'A result warns you when it finds one of these. The app can miss an ingredient, so for an allergy always read the pack.',
    search: 'Add an ingredient',
    placeholder: 'Name or E-number',
    matches: 'Matches',
    noMatch: 'Nothing in the dictionary matches. Try another spelling or a shorter word.',
    chosen: 'Ingredients',
    covers: 'A food also covers what is made of it: peanuts cover peanut butter, and wheat covers semolina.',
    kinds: 'Anything that comes from',
    otherKind: 'Other animal sources',
    otherKindNote: 'Gelatine, rennet, lanolin and the like',
  },
  warning: {
    title: 'On your avoid list',
    listed: 'In the list: {{names}}.',
    traces: 'May contain: {{names}}.',
    caution: 'The app can miss others. For an allergy, read the pack.',
  },
  vegetarian: {
    yes: {
      title: 'Vegetarian',
      message: 'None of the ingredients read is meat, fish or a product of slaughter.',
    },
    no: { title: 'Not vegetarian', message: 'Contains {{names}}.' },
    unsure: {
      title: 'Not sure if vegetarian',
      message: "In doubt: {{names}}. The label doesn't give the source.",
    },
    unread: 'Some words on the label could not be read.',
    incomplete: 'Part of the list may be missing from the photo.',
  },
} as const;
