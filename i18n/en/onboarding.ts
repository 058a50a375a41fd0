export const onboarding = {
  next: 'Next',
  finish: 'Continue',
  step: 'Step {{step}} of {{steps}}',
  photo: {
    title: 'Photograph the ingredients',
    message:
      'Point the camera at the printed list, or pick a photo. It is read on your device, even offline.',
  },
  colours: {
    title: 'See each one marked',
    message: 'Every ingredient gets a coloured box on your photo. Tap one to learn more.',
    green: 'Not from an animal',
    orange: 'Plant or animal',
    red: 'From an animal',
    unknown: 'Not recognised',
  },
  rating: {
    title: 'Get one rating',
    message:
      'One red ingredient means Not vegan. Otherwise, an orange one means Possibly vegan. If too little is recognised, the rating is Unknown.',
    camera: 'Next, the app asks to use your camera.',
  },
} as const;
