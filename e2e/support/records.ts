import { expect } from '@playwright/test';

import type { FilePurpose } from '../../src/services/generated/schema';
import type { TestFile } from './controls';
import type { Member } from './fixtures';

/** Arranges state through the API as `member`, and returns the created record. */
export async function postRecord(
  { api }: Pick<Member, 'api'>,
  path: string,
  data?: object,
): Promise<{ id: string }> {
  const response = await api.post(path, { data });
  await expect(response).toBeOK();
  return response.json();
}

/** Returns the key of the stored file. */
export async function uploadFile(
  { api }: Pick<Member, 'api'>,
  purpose: FilePurpose,
  file: TestFile,
): Promise<string> {
  const response = await api.post('/files', { params: { purpose }, multipart: { file } });
  await expect(response).toBeOK();
  return (await response.json()).key;
}

/** A request in each direction connects two members. */
export async function connectMembers(first: Member, second: Member) {
  await postRecord(first, '/connections', { addresseeId: second.id });
  await postRecord(second, '/connections', { addresseeId: first.id });
}

export async function createSharedGroup(owner: Member, member: Member, name: string) {
  const group = await postRecord(owner, '/groups', { name, visibility: 'public' });
  await postRecord(member, `/groups/${group.id}/join`);
}
