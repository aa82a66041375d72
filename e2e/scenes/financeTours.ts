import {
  cancelDialog,
  choosePdf,
  closeSheet,
  fill,
  goBack,
  holdRequests,
  press,
  scrollToText,
  selectTab,
  waitForText,
} from './steps';
import { getSampleMember, type Tour } from './tour';

export const financeTours: Tour[] = [
  {
    name: 'plans',
    getMember: getSampleMember,
    scenes: {
      list: [selectTab('Plans')],
      detail: [press(/Retire at 60.*20 years/), waitForText('chance of goal')],
      'detail-steps': [scrollToText('Steps')],
      'actions-sheet': [press('More actions')],
      delete: [press(/^Delete/)],
      failed: [cancelDialog, goBack, press(/^Sell or keep the rental/)],
      create: [goBack, press('New plan')],
      'create-invalid': [
        fill('Describe your asset or situation', 'A duplex'),
        press('Create plan'),
      ],
      'create-end': [scrollToText('Risk tolerance')],
      'currency-sheet': [press(/^Currency/)],
    },
  },
  {
    name: 'valuations',
    getMember: getSampleMember,
    scenes: {
      list: [selectTab('Valuations')],
      detail: [press(/^1968 roadster/)],
      photo: [press(/^View photo 1/)],
      rename: [closeSheet, press('More actions'), press('Rename')],
      rerun: [closeSheet, press('Re-run')],
      create: [goBack, goBack, press('New valuation')],
      'category-sheet': [press(/^Category/)],
      'photo-sheet': [closeSheet, press('Add photo')],
    },
  },
  {
    name: 'documents',
    getMember: getSampleMember,
    scenes: {
      list: [selectTab('Documents'), waitForText('See checklist')],
      viewer: [press(/^Duplex deed/), waitForText('Page 1 of')],
      'actions-sheet': [press('More actions')],
      edit: [press(/^Edit details/)],
      checklist: [goBack, goBack, press('See checklist')],
      issuers: [press('Edit issuers')],
      'issuer-form': [press('New issuer')],
      'upload-sheet': [goBack, goBack, goBack, press('Upload a document')],
      upload: [choosePdf, waitForText('Upload document')],
      'upload-submitting': [holdRequests('/files?*'), press('Upload')],
    },
  },
];
