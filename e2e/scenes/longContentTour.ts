import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { apiLimits } from '../../src/services/generated/apiLimits';
import type { Fixtures, Member } from '../support/fixtures';
import { postRecord, uploadFile } from '../support/records';
import { cancelDialog, fill, goBack, press, select, selectTab, waitForText } from './steps';
import type { Tour } from './tour';

const LARGEST_AMOUNT = '999999999999.99';
const TAX_YEAR = new Date().getFullYear() - 1;

function createText(prefix: string, { maxLength }: { maxLength: number }) {
  return `${prefix}${' Wolfeschlegelstein Commonwealth Memorial'.repeat(100)}`.slice(0, maxLength);
}

async function createLongMember(createMember: Fixtures['createMember'], firstName: string) {
  const limits = apiLimits.UpdateProfileRequest;
  const member = await createMember(createText(firstName, limits.displayName));
  const data = {
    handle: randomUUID().replaceAll('-', '').slice(0, limits.handle.maxLength),
    aboutMe: createText('About', limits.aboutMe),
    interests: Array.from({ length: limits.interests.maxItems }, (_, index) =>
      createText(`Topic ${index}`, limits.interests.items),
    ),
  };
  await expect(await member.api.patch('/users/me', { data })).toBeOK();
  return member;
}

async function createPrivateRecords(member: Member) {
  const planLimits = apiLimits.CreatePlanRequest;
  await postRecord(member, '/plans', {
    title: createText('Plan', planLimits.title),
    scenario: createText('Scenario', planLimits.scenario),
    goals: [createText('Goal', planLimits.goals.items)],
    horizonYears: planLimits.horizonYears.maximum,
    risk: 'high',
    currency: 'CHF',
    initialBalance: LARGEST_AMOUNT,
    monthlyContribution: LARGEST_AMOUNT,
    targetAmount: LARGEST_AMOUNT,
  });
  await postRecord(member, '/valuations', {
    title: createText('Asset', apiLimits.ValuationTitle),
    description: createText('Description', apiLimits.ValuationDescription),
    category: 'real_estate',
    currency: 'IDR',
  });
  const issuer = await postRecord(member, '/issuers', {
    name: createText('Issuer', apiLimits.IssuerName),
    firstTaxYear: TAX_YEAR,
  });
  const file = {
    name: 'k1.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  };
  await postRecord(member, '/documents', {
    fileKey: await uploadFile(member, 'document', file),
    name: createText('Schedule', apiLimits.DocumentName),
    notes: createText('Notes', apiLimits.DocumentNotes),
    docType: 'k1',
    taxYear: TAX_YEAR,
    issuerId: issuer.id,
    isFinal: true,
  });
}

async function createSharedRecords(member: Member, peer: Member) {
  await postRecord(peer, '/connections', { addresseeId: member.id });
  const group = await postRecord(peer, '/groups', {
    name: createText('Club', apiLimits.GroupName),
    description: createText('Description', apiLimits.GroupDescription),
    visibility: 'private',
  });
  const invite = await postRecord(peer, `/groups/${group.id}/invites`, { inviteeId: member.id });
  await expect(await member.api.post(`/group-invites/${invite.id}/accept`)).toBeOK();
  const dealLimits = apiLimits.DealRequest;
  await postRecord(peer, '/deals', {
    groupId: group.id,
    title: createText('Offering', dealLimits.title),
    sponsor: createText('Sponsor', dealLimits.sponsor),
    summary: createText('Summary', dealLimits.summary),
    category: 'private_equity',
    relation: 'sponsor',
    minimumAmount: LARGEST_AMOUNT,
    currency: 'CHF',
    targetReturnPercent: 99.9,
    closingDate: `${TAX_YEAR + 3}-12-28`,
  });
}

/** Every name, text and amount is as long as its limit allows. */
export const longContentTour: Tour = {
  name: 'long-content',
  async getMember(createMember) {
    const member = await createLongMember(createMember, 'Maximiliana');
    await createPrivateRecords(member);
    await createSharedRecords(member, await createLongMember(createMember, 'Bartholomew'));
    const blockedMember = await createLongMember(createMember, 'Constantine');
    await expect(await member.api.put(`/blocks/${blockedMember.id}`)).toBeOK();
    return member;
  },
  scenes: {
    chats: [waitForText(/^Club/)],
    conversation: [press(/^Club/), fill('Message', 'W'.repeat(60)), press('Send')],
    deal: [press(/View deal/)],
    connections: [goBack, goBack, selectTab('People')],
    profile: [press(/^Bartholomew/)],
    group: [goBack, select('Groups'), press(/^Club/)],
    deals: [goBack, select('Deals')],
    plans: [selectTab('Plans'), waitForText('steps done')],
    plan: [press(/^Plan .*50 years/)],
    valuations: [goBack, selectTab('Valuations'), waitForText('Total estimated value')],
    valuation: [press(/^Asset/)],
    documents: [goBack, selectTab('Documents')],
    checklist: [press('See checklist')],
    'document-unreadable': [goBack, press(/^Schedule/)],
    'document-delete': [press('More actions'), press(/^Delete/)],
    'my-profile': [cancelDialog, goBack, press('My profile')],
    blocked: [press('Blocked members'), waitForText('Unblock')],
  },
};
