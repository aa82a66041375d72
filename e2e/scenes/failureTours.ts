import {
  chooseEncryptedPdf,
  failRequests,
  fill,
  goBack,
  holdRequests,
  openMissingRecord,
  press,
  select,
  selectTab,
  waitForText,
  waitForTextHidden,
} from './steps';
import { getSampleMember, type Step, type Tour } from './tour';

const NOT_FOUND = { status: 404, code: 'not_found' };
const DAILY_LIMIT = { status: 429, code: 'daily_limit_reached' };

const waitForNotFound = waitForText('Go back');
const waitForServerError = waitForText('Something went wrong');
const discardForm = [goBack, press('Discard')];

/** The `<form>-error` and `<form>-submitting` scenes of a form whose request never succeeds. */
function createSubmitScenes(form: string, path: string, submitLabel: string, openSteps: Step[]) {
  return {
    [`${form}-error`]: [...openSteps, failRequests(path), press(submitLabel), waitForServerError],
    [`${form}-submitting`]: [holdRequests(path), press(submitLabel)],
  };
}

export const failureTours: Tour[] = [
  {
    name: 'deleted-record',
    getMember: getSampleMember,
    scenes: {
      valuation: [waitForText('Index Investors'), openMissingRecord('valuation'), waitForNotFound],
      document: [
        goBack,
        failRequests('/documents/*', NOT_FOUND),
        selectTab('Documents'),
        press(/^Duplex deed/),
        waitForNotFound,
      ],
      group: [
        goBack,
        selectTab('People'),
        select('Groups'),
        waitForText('Self-Storage Owners'),
        failRequests('/groups/*-*', NOT_FOUND),
        press(/^Self-Storage Owners/),
        waitForNotFound,
      ],
      deal: [
        goBack,
        failRequests('/deals/*', NOT_FOUND),
        select('Deals'),
        press(/Maple Court Apartments/),
        waitForNotFound,
      ],
    },
  },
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
    name: 'group-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('edit', '/groups/*', 'Save group', [
      selectTab('People'),
      select('Groups'),
      press(/^Multifamily Club/),
      press('Edit group'),
      waitForText('Save group'),
    ]),
  },
  {
    name: 'deal-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('edit', '/deals/*', 'Save changes', [
      selectTab('People'),
      select('Deals'),
      press(/Prairie Community Solar/),
      press('Edit deal'),
      fill('Title', 'Prairie Community Solar II'),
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
    name: 'password-form',
    getMember: getSampleMember,
    scenes: createSubmitScenes('change', '/users/me/password', 'Save password', [
      press('My profile'),
      press('Account'),
      press('Change password'),
      fill('Current password', 'the old password'),
      fill('New password', 'a long new password'),
    ]),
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
    scenes: createSubmitScenes('sign-up', '/auth/signup', 'Create account', [
      press('Create account'),
      fill('Display name', 'Jordan Lee'),
      fill('Email', 'jordan@example.com'),
      fill('Password', 'a long password'),
    ]),
  },
  {
    name: 'encrypted-pdf',
    getMember: (createMember) => createMember(),
    scenes: {
      locked: [
        selectTab('Documents'),
        press('Upload a document'),
        chooseEncryptedPdf,
        press('Upload'),
        press(/Cedar Ridge.*K-1/),
        waitForText('This PDF is locked'),
        waitForTextHidden('Document saved'),
      ],
      prompt: [press('Enter password')],
      rejected: [
        fill('PDF password', 'wrong password'),
        press('Unlock'),
        waitForText('That password didn’t work'),
      ],
    },
  },
];
