import {
  closeSheet,
  discardForm,
  failRequests,
  fill,
  goBack,
  holdRequests,
  press,
  select,
  selectTab,
  waitForText,
} from './steps';
import { getSampleMember, type Step, type Tour } from './tour';

const DAILY_LIMIT = { status: 429, code: 'daily_limit_reached' };

const waitForServerError = waitForText('Something went wrong');
const confirmDeletion = [press('Delete my account'), press('Delete forever')];

/** The `<form>-error` and `<form>-submitting` scenes of a form whose request never succeeds. */
function createSubmitScenes(form: string, path: string, submitLabel: string, openSteps: Step[]) {
  return {
    [`${form}-error`]: [...openSteps, failRequests(path), press(submitLabel), waitForServerError],
    [`${form}-submitting`]: [holdRequests(path), press(submitLabel)],
  };
}

export const formTours: Tour[] = [
  {
    name: 'ai-forms',
    getMember: (createMember) => createMember(),
    scenes: {
      'daily-limit': [
        selectTab('Valuations'),
        press('New valuation'),
        press(/^Category/),
        select('Watch'),
        fill('Description', 'A steel dive watch with its box'),
        failRequests('/valuations', DAILY_LIMIT),
        press('Get estimate'),
        press('Agree and continue'),
        waitForText('Daily limit reached'),
      ],
      ...createSubmitScenes('valuation', '/valuations', 'Get estimate', []),
      ...createSubmitScenes('plan', '/plans', 'Create plan', [
        ...discardForm,
        selectTab('Plans'),
        press('New plan'),
        fill('Title', 'Keep the duplex'),
        fill('Describe your asset or situation', 'I own a duplex and rent one unit.'),
        press('Add a goal'),
        fill('Add a goal', 'Retire early'),
      ]),
    },
  },
  {
    name: 'valuation-form',
    getMember: getSampleMember,
    scenes: {
      ...createSubmitScenes('rename', '/valuations/*', 'Save', [
        selectTab('Valuations'),
        press(/^1968 roadster/),
        press('More actions'),
        press('Rename'),
        fill('Name', '1968 convertible'),
      ]),
      'rerun-error': [
        closeSheet,
        press('Discard'),
        press('Re-run'),
        failRequests('/valuations/*/rerun'),
        press('Get new estimate'),
        press('Agree and continue'),
        waitForServerError,
      ],
      'rerun-submitting': [holdRequests('/valuations/*/rerun'), press('Get new estimate')],
    },
  },
  {
    name: 'group-form',
    getMember: getSampleMember,
    scenes: {
      ...createSubmitScenes('create', '/groups', 'Create group', [
        selectTab('People'),
        select('Groups'),
        press('Create a group'),
        fill('Group name', 'Rental Club'),
      ]),
      ...createSubmitScenes('edit', '/groups/*', 'Save group', [
        ...discardForm,
        press(/^Multifamily Club/),
        press('Edit group'),
        waitForText('Save group'),
      ]),
    },
  },
  {
    name: 'deal-form',
    getMember: getSampleMember,
    scenes: {
      'create-invalid': [
        selectTab('People'),
        select('Deals'),
        press('Share a deal'),
        press('Share deal'),
      ],
      ...createSubmitScenes('create', '/deals', 'Share deal', [
        fill('Title', 'Birch Lane Storage'),
        fill('Sponsor', 'Birch Partners'),
        press(/^Category/),
        select(/Real estate/),
        select('Investor'),
        fill('Summary', 'A storage facility with 400 units.'),
      ]),
      ...createSubmitScenes('edit', '/deals/*', 'Save deal', [
        ...discardForm,
        press(/Prairie Community Solar/),
        press('Edit deal'),
        fill('Title', 'Prairie Community Solar II'),
      ]),
    },
  },
  {
    name: 'report-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('member', '/reports', 'Send report', [
      selectTab('People'),
      press(/^Priya Nair/),
      press(/^Report/),
      press(/^Reason/),
      select('Spam'),
    ]),
  },
  {
    name: 'support-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('ticket', '/support/tickets', 'Send message', [
      press('My profile'),
      press('Help Center'),
      press(/Contact support/),
      fill('Subject', 'Missing K-1'),
      fill('Message', 'It is not in the checklist.'),
    ]),
  },
  {
    name: 'account-form',
    getMember: (createMember) => createMember(),
    scenes: {
      ...createSubmitScenes('profile', '/users/me', 'Save profile', [
        press('My profile'),
        press('Edit profile'),
        fill('Display name', 'Jordan Leeds'),
      ]),
      ...createSubmitScenes('password', '/users/me/password', 'Save password', [
        ...discardForm,
        press('Account'),
        press('Change password'),
        fill('Current password', 'the old password'),
        fill('New password', 'a long new password'),
      ]),
    },
  },
  {
    name: 'deletion-form',
    getMember: (createMember) => createMember(),
    scenes: {
      error: [
        press('My profile'),
        press('Account'),
        press('Delete account'),
        fill('Confirm with your password', 'the password'),
        failRequests('/users/me'),
        ...confirmDeletion,
        waitForServerError,
      ],
      submitting: [holdRequests('/users/me'), ...confirmDeletion],
    },
  },
  {
    name: 'document-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('edit', '/documents/*', 'Save details', [
      selectTab('Documents'),
      press(/^Duplex deed/),
      press('More actions'),
      press(/^Edit details/),
      fill('Name', 'Elm Street deed'),
    ]),
  },
  {
    name: 'issuer-form',
    getMember: (createMember) => createMember(),
    scenes: createSubmitScenes('create', '/issuers', 'Save issuer', [
      selectTab('Documents'),
      press('Start a K-1 checklist'),
      press('Add issuer'),
      fill('Partnership name', 'Maple Court LP'),
    ]),
  },
  {
    name: 'auth-form',
    scenes: {
      ...createSubmitScenes('sign-in', '/auth/login', 'Sign in', [
        press('Sign in'),
        fill('Email', 'jordan@example.com'),
        fill('Password', 'a long password'),
      ]),
      ...createSubmitScenes('sign-up', '/auth/signup', 'Create account', [
        goBack,
        press('Create account'),
        fill('Display name', 'Jordan Lee'),
        fill('Email', 'jordan@example.com'),
        fill('Password', 'a long password'),
      ]),
    },
  },
  {
    name: 'reset-form',
    scenes: {
      ...createSubmitScenes('code', '/auth/password-reset/confirm', 'Change password', [
        press('Sign in'),
        fill('Email', 'nobody@example.com'),
        press('Forgot password?'),
        press('Send code'),
        fill('Code', 'ABCD2345'),
        fill('New password', 'a long new password'),
      ]),
      ...createSubmitScenes('request', '/auth/password-reset', 'Send code', [goBack]),
    },
  },
];
