import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { longPressControl, pressButton, sendMessage } from './support/controls';
import { DATA_DIRECTORY } from './support/environment';
import { test } from './support/fixtures';
import { connectMembers } from './support/records';

/** Runs the production binary's command against the test's server, and returns its output. */
async function runOperatorCommand(...commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'go',
    ['-C', 'server', 'run', './cmd/covestly', ...commandArguments],
    { env: { ...process.env, DATA_DIRECTORY, USER: 'operator' } },
  );
  return stdout;
}

test('a reported scam is removed, and its sender is suspended', async ({
  createMember,
  openApp,
}) => {
  const [ada, ben] = await Promise.all([createMember('Ada Brooks'), createMember('Ben Carter')]);
  await connectMembers(ada, ben);
  const [adaPage, benPage] = await Promise.all([openApp(ada), openApp(ben)]);
  const scamText = `Guaranteed 40% a month, code ${randomUUID().slice(0, 8)}`;
  await pressButton(benPage, 'New chat');
  await pressButton(benPage, /New direct chat/);
  await pressButton(benPage, /Ada Brooks/);
  await sendMessage(benPage, scamText);

  await pressButton(adaPage, /^Ben Carter, 1 unread/);
  await longPressControl(adaPage.getByRole('article', { name: `Ben Carter: ${scamText}` }));
  await pressButton(adaPage, 'Report');
  await pressButton(adaPage, /^Reason/);
  await adaPage.getByRole('radio', { name: 'Scam or fraud' }).click();
  await pressButton(adaPage, 'Send report');
  await expect(adaPage.getByText(/^Report sent/)).toBeVisible();

  const reportPattern = new RegExp(`Report (\\S+)\\n.*\\n.*message (\\S+)\\n.*${ben.id}`);
  const [, reportId = '', messageId = ''] =
    reportPattern.exec(await runOperatorCommand('reports', 'list')) ?? [];
  await runOperatorCommand('content', 'remove', 'message', messageId, '--note', 'Scam');
  await expect(adaPage.getByText(scamText)).toHaveCount(0);
  expect(await runOperatorCommand('reports', 'show', reportId)).toContain(scamText);

  await runOperatorCommand('members', 'suspend', ben.handle, '--note', 'Scam');
  await pressButton(benPage, 'Sign in');
  await benPage.getByLabel('Email', { exact: true }).fill(ben.email);
  await benPage.getByLabel('Password', { exact: true }).fill(ben.password);
  await pressButton(benPage, 'Sign in');
  await expect(benPage.getByText(/^This account is suspended/)).toBeVisible();
});
