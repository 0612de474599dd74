export const signIn = {
  welcome: {
    tagline: 'A room near campus and someone to share it with, before term starts.',
    benefits: {
      checked: 'Every place is checked',
      students: 'Verified students',
      messages: 'Free to message',
    },
    continue: 'Continue with email',
    revoked: 'You were signed out. Sign in again to carry on.',
  },
  email: {
    title: 'What’s your email?',
    message: 'We’ll send you a code to sign in or start a new account. No password needed.',
    label: 'Email',
    submit: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    message: 'Enter the code we sent to %{email}. It works for 15 minutes.',
  },
} as const;

export const onboarding = {
  progress: 'Step %{step} of %{total}',
  name: {
    title: 'What’s your name?',
    message: 'Other people only ever see your first name.',
    label: 'Name',
  },
  role: {
    title: 'What brings you here?',
    message: 'You can change this at any time.',
  },
  location: {
    seekerTitle: 'Where do you study?',
    seekerMessage: 'We’ll show you places near your campus first.',
    listerTitle: 'Where is your place?',
    listerMessage: 'Students who search this city will find it.',
    cityRequired: 'Choose a city to continue.',
    finish: 'Get started',
  },
} as const;
