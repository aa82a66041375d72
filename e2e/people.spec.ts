import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from './support/controls';
import { openTab, test } from './support/fixtures';
import { postRecord } from './support/records';

async function searchPeople(page: Page, text: string) {
  await openTab(page, 'People');
  await page.getByRole('searchbox', { name: 'Search people and groups' }).fill(text);
}

async function openGroupInfo(page: Page, groupName: string) {
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Groups' }).last().click();
  await pressButton(page, new RegExp(`^${groupName}.*Private`));
}

function createGroupName() {
  return `Club ${randomUUID().slice(0, 8)}`;
}

test('a connection request is accepted, and both can message', async ({
  createMember,
  openApp,
}) => {
  const [avery, blake] = await Promise.all([createMember('Avery Ng'), createMember('Blake Ford')]);
  const [averyPage, blakePage] = await Promise.all([openApp(avery), openApp(blake)]);

  await searchPeople(averyPage, `@${blake.handle}`);
  await averyPage.getByRole('heading', { name: 'People', exact: true }).nth(1).waitFor();
  await averyPage.getByText(`@${blake.handle}`, { exact: true }).click();
  await expect(getButton(averyPage, 'Message')).toBeDisabled();
  await pressButton(averyPage, 'Connect');
  await openTab(blakePage, 'People');
  await pressButton(blakePage, 'Accept: Avery Ng');
  await getButton(blakePage, 'Message Avery Ng').waitFor();
  await blakePage.getByText(`@${avery.handle}`, { exact: true }).click();

  for (const page of [averyPage, blakePage]) {
    await expect(page.getByText('You’re connected.')).toBeVisible();
    await expect(getButton(page, 'Message')).toBeEnabled();
  }
});

test('a private group is not found, and is joined by invite', async ({ createMember, openApp }) => {
  const [owner, guest] = await Promise.all([createMember('Casey Wu'), createMember('Drew Patel')]);
  const [ownerPage, guestPage] = await Promise.all([openApp(owner), openApp(guest)]);
  const groupName = createGroupName();
  await openTab(ownerPage, 'People');
  await ownerPage.getByRole('radio', { name: 'Groups' }).last().click();
  await pressButton(ownerPage, 'Create a group');
  await ownerPage.getByLabel('Group name').fill(groupName);
  await pressButton(ownerPage, 'Create group');
  await expect(ownerPage.getByText('1 member · Private').last()).toBeVisible();

  await searchPeople(guestPage, groupName);
  await expect(guestPage.getByText(/No people or public groups match/)).toBeVisible();

  await pressButton(ownerPage, 'Invite');
  await ownerPage.getByRole('searchbox', { name: 'Search all members' }).fill(guest.handle);
  await getButton(ownerPage, 'Invite: Drew Patel').first().click();
  await pressButton(ownerPage, 'Back');
  await pressButton(guestPage, 'Invitations, 1 new');
  await pressButton(guestPage, `Accept: ${groupName}`);

  await expect(getButton(ownerPage, 'Remove Drew Patel')).toBeVisible();
  await pressButton(guestPage, 'Back');
  await openTab(guestPage, 'Chats');
  await pressButton(guestPage, new RegExp(`^${groupName}`));
  await expect(guestPage.getByText('2 members · Private').last()).toBeVisible();
  await expect(guestPage.getByRole('textbox', { name: 'Message' })).toBeEditable();
});

test('a member has no owner controls, and can leave', async ({ createMember, openApp }) => {
  const [owner, guest] = await Promise.all([createMember('Eden Roy'), createMember('Finn Moss')]);
  const name = createGroupName();
  const group = await postRecord(owner, '/groups', { name, visibility: 'private' });
  const invite = await postRecord(owner, `/groups/${group.id}/invites`, { inviteeId: guest.id });
  await postRecord(guest, `/group-invites/${invite.id}/accept`);
  const [ownerPage, guestPage] = await Promise.all([openApp(owner), openApp(guest)]);
  await Promise.all([openGroupInfo(ownerPage, name), openGroupInfo(guestPage, name)]);

  await expect(getButton(ownerPage, 'Remove Finn Moss')).toBeVisible();
  await expect(guestPage.getByText('Eden Roy')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: /^(Invite|Remove)\b/ })).toHaveCount(0);

  await pressButton(guestPage, 'Leave group');
  await pressButton(guestPage, 'Leave');

  await expect(guestPage.getByText('No groups yet')).toBeVisible();
  await expect(getButton(ownerPage, 'Remove Finn Moss')).toBeHidden();
});
