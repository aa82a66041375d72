import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getButton } from './support/controls';
import { type Member, openTab, test } from './support/fixtures';

async function searchPeople(page: Page, text: string) {
  await openTab(page, 'People');
  await page.getByRole('searchbox', { name: 'Search people and groups' }).fill(text);
}

async function openGroupInfo(page: Page, groupName: string) {
  await openTab(page, 'People');
  await page.getByRole('radio', { name: 'Groups' }).last().click();
  await page.getByRole('button', { name: new RegExp(`^${groupName}.*Private`) }).click();
}

async function postJson(member: Member, path: string, data?: object): Promise<{ id: string }> {
  const response = await member.api.post(path, { data });
  await expect(response).toBeOK();
  return response.json();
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
  await getButton(averyPage, 'Connect').click();
  await openTab(blakePage, 'People');
  await getButton(blakePage, 'Accept: Avery Ng').click();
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
  await getButton(ownerPage, 'Create a group').click();
  await ownerPage.getByLabel('Group name').fill(groupName);
  await getButton(ownerPage, 'Create group').click();
  await expect(ownerPage.getByText('1 member · Private').last()).toBeVisible();

  await searchPeople(guestPage, groupName);
  await expect(guestPage.getByText(/No people or public groups match/)).toBeVisible();

  await getButton(ownerPage, 'Invite').click();
  await ownerPage.getByRole('searchbox', { name: 'Search all members' }).fill(guest.handle);
  await getButton(ownerPage, 'Invite: Drew Patel').first().click();
  await getButton(ownerPage, 'Back').click();
  await getButton(guestPage, 'Invitations, 1 new').click();
  await getButton(guestPage, `Accept: ${groupName}`).click();

  await expect(getButton(ownerPage, 'Remove Drew Patel')).toBeVisible();
  await getButton(guestPage, 'Back').click();
  await openTab(guestPage, 'Chats');
  await guestPage.getByRole('button', { name: new RegExp(`^${groupName}`) }).click();
  await expect(guestPage.getByText('2 members · Private').last()).toBeVisible();
  await expect(guestPage.getByRole('textbox', { name: 'Message' })).toBeEditable();
});

test('a member has no owner controls, and can leave', async ({ createMember, openApp }) => {
  const [owner, guest] = await Promise.all([createMember('Eden Roy'), createMember('Finn Moss')]);
  const name = createGroupName();
  const group = await postJson(owner, '/groups', { name, visibility: 'private' });
  const invite = await postJson(owner, `/groups/${group.id}/invites`, { inviteeId: guest.id });
  await postJson(guest, `/group-invites/${invite.id}/accept`);
  const [ownerPage, guestPage] = await Promise.all([openApp(owner), openApp(guest)]);
  await Promise.all([openGroupInfo(ownerPage, name), openGroupInfo(guestPage, name)]);

  await expect(getButton(ownerPage, 'Remove Finn Moss')).toBeVisible();
  await expect(guestPage.getByText('Eden Roy')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: /^(Invite|Remove)\b/ })).toHaveCount(0);

  await getButton(guestPage, 'Leave group').click();
  await getButton(guestPage, 'Leave').click();

  await expect(guestPage.getByText('No groups yet')).toBeVisible();
  await expect(getButton(ownerPage, 'Remove Finn Moss')).toBeHidden();
});
