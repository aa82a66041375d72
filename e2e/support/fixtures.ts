import { randomUUID } from 'node:crypto';

import { type APIRequestContext, test as baseTest, expect, type Page } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

export interface Member {
  id: string;
  email: string;
  password: string;
  displayName: string;
  handle: string;
  /** Calls the server as this member, to arrange state that a test does not examine. */
  api: APIRequestContext;
}

export interface Fixtures {
  /** Signs up a new member through the API. */
  createMember: (displayName?: string) => Promise<Member>;
  /** Opens the app in a new browser context, signed in as `member` if one is given. */
  openApp: (member?: Credentials) => Promise<Page>;
}

export type Credentials = Pick<Member, 'email' | 'password'>;

export async function signIn(page: Page, { email, password }: Credentials) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).last().click();
  await expect(page.getByRole('tab', { name: /Plans/ })).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(name) }).click();
}

export const test = baseTest.extend<Fixtures>({
  createMember: async ({ playwright, request }, provideFixture) => {
    await provideFixture(async (displayName = 'Jordan Lee') => {
      const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
      const response = await request.post(`${API_URL}/auth/signup`, {
        data: { ...credentials, displayName },
      });
      await expect(response).toBeOK();
      const { accessToken, user } = await response.json();
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${accessToken}` },
      });
      return { ...credentials, id: user.id, handle: user.handle, displayName, api };
    });
  },

  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async (member) => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(PREVIEW_URL);
      if (member) await signIn(page, member);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
