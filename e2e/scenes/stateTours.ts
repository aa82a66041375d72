import { holdPendingRecord } from '../support/pendingRecords';
import {
  corruptResponses,
  failRequests,
  fill,
  goBack,
  holdRequests,
  lockApp,
  openMissingRecord,
  press,
  restartApp,
  select,
  selectTab,
  setOffline,
  signInAsSampleMember,
  toggle,
  waitForText,
} from './steps';
import { getSampleMember, type Step, type Tour } from './tour';

/** The lists that open from another list or a record, which must load first. */
const NESTED_LIST_PATHS = [
  '/tax-years/*/k1-checklist',
  '/issuers',
  '/deals/*/interests{,?*}',
  '/groups/*/invite-candidates{,?*}',
];

/** Every list other than the chats, which lead to the conversation scenes. */
const LIST_PATHS =
  '/{plans,valuations,documents,tax-years,issuers,connections,users,group,deals,conversations/,help,blocks,sessions,notification}**';
const CHATS_PATH = '/conversations**';

const waitForChats = waitForText('Index Investors');

/**
 * One scene for each list, named `<list><suffix>`. `interceptRequests` precedes the sign-in, because
 * the tabs load their lists before they are selected.
 */
function createListScenes(suffix: string, interceptRequests: Step) {
  const scenes = {
    plans: [interceptRequests, signInAsSampleMember, waitForChats, selectTab('Plans')],
    valuations: [selectTab('Valuations')],
    documents: [selectTab('Documents')],
    connections: [selectTab('People')],
    groups: [select('Groups')],
    deals: [select('Deals')],
    invitations: [press(/^Invitations/)],
    'new-direct': [goBack, selectTab('Chats'), press('New chat'), press(/New direct chat/)],
    conversation: [goBack, press(/^Index Investors/)],
    help: [goBack, press('My profile'), press('Help Center')],
    notifications: [goBack, press('Notifications')],
    blocked: [goBack, press('Blocked members')],
    devices: [goBack, press('Account'), press('Signed-in devices')],
    'owned-groups': [goBack, press('Delete account')],
  };
  return appendSuffix(scenes, suffix);
}

/** One scene for each list of NESTED_LIST_PATHS, named `<list><suffix>`. */
function createNestedListScenes(suffix: string, interceptRequests: (path: string) => Step) {
  const scenes = {
    checklist: [
      ...NESTED_LIST_PATHS.map((path) => interceptRequests(path)),
      signInAsSampleMember,
      waitForChats,
      selectTab('Documents'),
      press('See checklist'),
    ],
    issuers: [press('Edit issuers')],
    'group-invite': [
      goBack,
      goBack,
      selectTab('People'),
      select('Groups'),
      press(/^Multifamily Club/),
      press(/^Invite/),
    ],
    interests: [
      goBack,
      goBack,
      select('Deals'),
      toggle('Yours'),
      press(/Prairie Community Solar/),
      press(/Who’s interested/),
    ],
  };
  return appendSuffix(scenes, suffix);
}

function appendSuffix(scenes: Tour['scenes'], suffix: string) {
  return Object.fromEntries(Object.entries(scenes).map(([name, steps]) => [name + suffix, steps]));
}

export const stateTours: Tour[] = [
  {
    name: 'slow-server',
    scenes: createListScenes('-loading', holdRequests(LIST_PATHS)),
  },
  {
    name: 'failing-server',
    scenes: createListScenes('-error', failRequests(LIST_PATHS)),
  },
  {
    name: 'slow-nested-list',
    scenes: createNestedListScenes('-loading', holdRequests),
  },
  {
    name: 'failing-nested-list',
    scenes: createNestedListScenes('-error', failRequests),
  },
  {
    name: 'offline',
    getMember: getSampleMember,
    scenes: {
      valuations: [
        selectTab('Documents'),
        waitForText('Duplex deed'),
        selectTab('People'),
        press(/^Invitations/),
        waitForText('Connection requests'),
        goBack,
        selectTab('Valuations'),
        waitForText('1968 roadster'),
        setOffline(true),
        waitForText('You’re offline'),
      ],
      valuation: [press(/^1968 roadster/)],
      documents: [goBack, selectTab('Documents')],
      file: [press(/^Duplex deed/), waitForText('Retry')],
      people: [goBack, selectTab('People')],
      invitations: [press(/^Invitations/)],
      chats: [goBack, selectTab('Chats')],
      form: [press('New chat'), press(/New group/)],
      uncached: [goBack, press('My profile'), press('Blocked members'), waitForText('Retry')],
    },
  },
  {
    name: 'no-results',
    getMember: getSampleMember,
    scenes: {
      chats: [fill('Search chats', 'zebra'), waitForText('No results')],
      documents: [
        selectTab('Documents'),
        fill('Search by name', 'zebra'),
        waitForText('No results'),
      ],
      people: [
        selectTab('People'),
        fill(/^Search people/, 'zebra'),
        waitForText('No people or public'),
      ],
      deals: [select('Deals'), waitForText('No deals match')],
    },
  },
  {
    name: 'not-found',
    getMember: getSampleMember,
    scenes: {
      plan: [waitForChats, openMissingRecord('plan'), waitForText('Go back')],
      conversation: [goBack, openMissingRecord('conversation'), waitForText('Go back')],
      member: [goBack, openMissingRecord('user'), waitForText('Go back')],
    },
  },
  {
    name: 'app',
    getMember: getSampleMember,
    scenes: {
      'record-loading': [holdRequests('/plans/*'), waitForChats, openMissingRecord('plan')],
      'record-error': [
        goBack,
        failRequests('/users/*'),
        openMissingRecord('user'),
        waitForText('Retry'),
      ],
      locked: [goBack, press('My profile'), lockApp, waitForText('Covestly is locked')],
    },
  },
  {
    name: 'first-launch',
    scenes: {
      'chats-loading': [holdRequests(CHATS_PATH), signInAsSampleMember],
      'chats-error': [failRequests(CHATS_PATH), restartApp, waitForText('Retry')],
    },
  },
  {
    name: 'crash',
    getMember: getSampleMember,
    scenes: {
      screen: [
        corruptResponses('/blocks{,?*}'),
        press('My profile'),
        press('Blocked members'),
        waitForText('Try again'),
      ],
    },
  },
  {
    name: 'new-member',
    getMember: (createMember) => createMember(),
    scenes: {
      chats: [waitForText('No chats yet')],
      valuations: [selectTab('Valuations')],
      documents: [selectTab('Documents')],
      checklist: [press('Start a K-1 checklist')],
      connections: [goBack, selectTab('People')],
      groups: [select('Groups')],
      deals: [select('Deals')],
      invitations: [press(/^Invitations/)],
      plans: [goBack, selectTab('Plans')],
      'ai-consent': [
        press('New plan'),
        fill('Title', 'Keep the duplex'),
        fill('Describe your asset or situation', 'I own a duplex and rent one unit.'),
        press('Add a goal'),
        fill('Add a goal', 'Retire early'),
        press('Create plan'),
      ],
      'plan-pending': [
        (page) => holdPendingRecord(page, '/plans'),
        press('Agree and continue'),
        waitForText('Writing your plan'),
      ],
      'valuation-failed': [
        goBack,
        selectTab('Valuations'),
        press('New valuation'),
        press(/^Category/),
        select('Watch'),
        fill('Description', 'Simulate unidentified'),
        press('Get estimate'),
        waitForText('Edit photos or description'),
      ],
    },
  },
];
