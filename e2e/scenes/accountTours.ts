import { cancelDialog, closeSheet, fill, goBack, press, scrollToText, waitForText } from './steps';
import { getSampleMember, type Tour } from './tour';

export const accountTours: Tour[] = [
  {
    name: 'auth',
    scenes: {
      welcome: [waitForText('Plan your money')],
      'sign-in': [press('Sign in')],
      'sign-in-refused': [
        fill('Email', 'nobody@example.com'),
        fill('Password', 'wrong password'),
        press('Sign in'),
        waitForText('don’t match'),
      ],
      'reset-request': [press('Forgot password?')],
      'reset-code': [press('Send code'), waitForText('Check your email')],
    },
  },
  {
    name: 'sign-up',
    scenes: {
      form: [press('Create account')],
      invalid: [press('Create account')],
      'profile-setup': [
        fill('Display name', 'Jordan Lee'),
        fill('Email', `jordan${Date.now()}@example.com`),
        fill('Password', 'a long password'),
        press('Create account'),
        waitForText('Set up your profile'),
      ],
    },
  },
  {
    name: 'profile',
    getMember: getSampleMember,
    scenes: {
      overview: [press('My profile')],
      appearance: [press(/Appearance/)],
      notifications: [closeSheet, press('Notifications')],
      'blocked-empty': [goBack, press('Blocked members')],
      edit: [goBack, press('Edit profile')],
      'edit-discard': [fill('Display name', 'Alexandra Rivera'), goBack],
    },
  },
  {
    name: 'account',
    getMember: getSampleMember,
    scenes: {
      overview: [press('My profile'), press('Account')],
      export: [press(/Export my data/)],
      'sign-out': [cancelDialog, press('Sign out')],
      password: [cancelDialog, press('Change password')],
      devices: [goBack, press('Signed-in devices')],
      delete: [goBack, press('Delete account')],
      'delete-confirmation': [
        fill('Confirm with your password', 'wrong password'),
        press('Delete my account'),
      ],
    },
  },
  {
    name: 'help',
    getMember: getSampleMember,
    scenes: {
      center: [press('My profile'), press('Help Center')],
      'no-results': [fill('Search help', 'zebra'), waitForText('No results')],
      article: [fill('Search help', 'scam'), press(/^How to spot an investment scam/)],
      'article-end': [scrollToText('Still need help?')],
      ticket: [press(/Contact support/)],
      'ticket-sent': [
        fill('Subject', 'Missing K-1'),
        fill('Message', 'It is not in the checklist.'),
        press('Send message'),
        waitForText('We got your message'),
      ],
    },
  },
];
