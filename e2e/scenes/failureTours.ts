import { choosePhotoFromLibrary } from '../support/photos';
import {
  chooseEncryptedPdf,
  choosePdf,
  ENCRYPTED_PDF_PASSWORD,
  discardForm,
  failRequests,
  fill,
  goBack,
  holdRequests,
  openMissingRecord,
  overrideResponses,
  press,
  select,
  selectTab,
  waitForText,
} from './steps';
import { getSampleMember, type Tour } from './tour';

const NOT_FOUND = { status: 404, code: 'not_found' };
const STORAGE_FULL = { status: 413, code: 'storage_quota_exceeded' };
const QUOTA_BYTES = 5 * 1024 ** 3;

const waitForNotFound = waitForText('Go back');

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
    name: 'deleted-content',
    getMember: getSampleMember,
    scenes: {
      'deal-pdf': [
        selectTab('People'),
        select('Deals'),
        press(/Maple Court Apartments/),
        waitForText('Maple Court summary'),
        failRequests('/deals/*/attachment-url', NOT_FOUND),
        press(/Maple Court summary/),
        waitForNotFound,
      ],
      article: [
        goBack,
        goBack,
        press('My profile'),
        press('Help Center'),
        fill('Search help', 'scam'),
        overrideResponses('/help/articles', { items: [] }),
        press(/^How to spot an investment scam/),
        waitForNotFound,
      ],
    },
  },
  {
    name: 'upload',
    getMember: (createMember) => createMember(),
    scenes: {
      'document-error': [
        selectTab('Documents'),
        press('Upload a document'),
        choosePdf,
        failRequests('/files?*'),
        press('Upload'),
        waitForText('Something went wrong'),
      ],
      'storage-full': [
        failRequests('/files?*', STORAGE_FULL),
        overrideResponses('/storage', { usedBytes: QUOTA_BYTES, quotaBytes: QUOTA_BYTES }),
        press('Upload'),
        waitForText('Your storage is full'),
      ],
      'photo-error': [
        ...discardForm,
        press('My profile'),
        press('Edit profile'),
        failRequests('/files?*'),
        press('Add photo'),
        choosePhotoFromLibrary,
        waitForText('The photo wasn’t uploaded'),
      ],
      'photo-submitting': [holdRequests('/files?*'), press('Retry'), waitForText('Cancel')],
    },
  },
  {
    name: 'download',
    getMember: getSampleMember,
    scenes: {
      error: [
        selectTab('Documents'),
        failRequests('/files/*/url*'),
        press(/^Duplex deed/),
        waitForText('We couldn’t open this file'),
      ],
      progress: [holdRequests('/files/*/url*'), press('Retry'), waitForText('Opening')],
    },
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
      ],
      prompt: [press('Enter password')],
      rejected: [
        fill('PDF password', 'wrong password'),
        press('Unlock'),
        waitForText('That password didn’t work'),
      ],
      unlocked: [
        press('Enter password'),
        fill('PDF password', ENCRYPTED_PDF_PASSWORD),
        press('Unlock'),
        waitForText('Page 1 of 1'),
      ],
      duplicate: [
        goBack,
        press('Upload a document'),
        chooseEncryptedPdf,
        press('Upload'),
        waitForText('Already in your vault'),
      ],
    },
  },
];
