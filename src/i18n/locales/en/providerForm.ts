export const providerFormMessages = {
  providerForm: {
    steps: {
      skills: {
        label: 'Skills',
        title: 'What work do you do?',
        hint: 'Choose up to {{maxSkillCount, number}} skills. You pay no commission.',
      },
      city: {
        label: 'City',
        title: 'Which city do you work in?',
        hint: 'Your page covers the whole city and never expires.',
      },
      districts: {
        label: 'Districts',
        title: 'Where do you work?',
        hint: 'Nearby customers see you first.',
      },
      about: {
        label: 'Name and description',
        title: 'Introduce yourself',
        hint: 'Customers read this before they call.',
      },
      photo: {
        label: 'Profile photo',
        title: 'Add a photo of yourself',
        hint: 'Customers like to know who is coming to their door.',
      },
      contact: {
        label: 'Contact number',
        title: 'Which number should customers call?',
        hint: 'A mobile number, or a landline with its area code.',
      },
      identity: {
        label: 'Identity document',
        title: 'Verify your identity',
        hint: 'Photograph the whole document, clearly.',
      },
      summary: {
        label: 'Final check',
        title: 'Is everything right?',
        hint: 'Tap a part to change it. Your page goes live once we approve your document.',
      },
    },
    fields: {
      categoryIds: 'Skills',
      baseDistrictId: 'Your district',
      position: 'Measure distances from',
      districts: 'Areas you serve',
      displayName: 'Display name',
      description: 'About your work',
      contactPhone: 'Contact number',
    },
    removeItem: 'Remove {{name}}',
    searchSkills: 'Search skills',
    noSkillMatch: 'No match — try another word',
    skillLimit: 'You can choose up to {{limit, number}} skills. Remove one first.',
    chooseBaseDistrict: 'Choose where you are based',
    serviceAreas: 'Serves: {{areas}}',
    contactPreview: 'What customers will see',
    position: {
      center: 'The centre of {{district}}',
      none: 'No location',
      current: 'Where I am now',
      saved: 'My saved location',
      rounding: 'Rounded to 500 metres to hide your address.',
      pending: 'Finding your location…',
      denied: 'Havali needs your permission to read the location. Try again and allow it.',
      blocked: 'Location access is off.',
      unavailable: 'We could not find you. Turn on your phone’s location and try again.',
      tooFar:
        'You are far from {{district}} now. Try again when you are there, or change your district.',
      sortsLast: 'Without a location, you come last when customers sort by Nearest.',
    },
    descriptionPlaceholder: 'For example: 12 years of plumbing. You hear the price before I start.',
    descriptionTip:
      'In {{limit, number}} characters or more, tell customers about your experience, the jobs you take and any guarantee.',
    photoTip:
      'Face the camera in good light, without sunglasses. We compare this photo with your identity document.',
    contactVisibility:
      'Your contact number will be public. Anyone can see and call it, in the app and on the web, without signing in.',
  },
  providerWizard: {
    title: 'Become a specialist',
    skillCount: '{{value, number}} of {{total, number}} skills',
    acceptedDocuments: 'Which documents count',
    documentPrivacy: 'Who sees it',
    offline: 'You are offline. Your answers are saved; send them once you are connected.',
    uploadExpired: 'We keep an unsent photo for only a few days. Add this one again.',
    alreadyDecided:
      'We have already reviewed your registration, so these changes were not saved. Make them in Edit profile.',
    submitted: 'Your profile was sent for review',
  },
  editProvider: {
    title: 'Edit profile',
    approvalRule:
      'A new name, photo or number appears after we approve it. Other changes apply at once.',
    offline: 'You are offline. Connect to the internet to save changes.',
    save: 'Save changes',
    saved: 'Your changes are saved',
    savedForReview: 'Saved. Your new name, photo or number appears once approved.',
    change: {
      Pending: {
        title: 'Waiting for approval',
        message: 'Until then, your page keeps its previous details.',
      },
      Rejected: {
        title: 'Your change was not approved',
        message: 'Your page keeps its previous details. You can send a new change.',
      },
    },
    newName: 'New name: {{name}}',
    newPhone: 'New number: {{phone}}',
    newPhoto: 'New profile photo',
    withdraw: 'Withdraw this change',
    withdrawalTooLate:
      'This change was approved before it could be withdrawn. To undo it, send your previous details as a new change.',
  },
};
