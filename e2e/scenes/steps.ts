import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseFile, longPressControl, pressButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { openTab, signIn } from '../support/fixtures';
import { getSampleMember, type Step } from './tour';

type Name = string | RegExp;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function getControl(page: Page, role: 'button' | 'radio' | 'checkbox' | 'article', name: Name) {
  return page.getByRole(role, { name, exact: true }).last();
}

export const press =
  (name: Name): Step =>
  (page) =>
    pressButton(page, name);

export const pressLong =
  (role: 'button' | 'article', name: Name): Step =>
  (page) =>
    longPressControl(getControl(page, role, name));

export const select =
  (name: Name): Step =>
  (page) =>
    getControl(page, 'radio', name).click();

export const toggle =
  (name: Name): Step =>
  (page) =>
    getControl(page, 'checkbox', name).click();

export const selectTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);

export const fill =
  (label: Name, text: string): Step =>
  (page) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text);

export const waitForText =
  (text: Name): Step =>
  (page) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

export const scrollToText =
  (text: Name): Step =>
  (page) =>
    page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView());

export const goBack = press('Back');
export const closeSheet = press('Close');
export const cancelDialog = press('Cancel');
export const discardForm = [goBack, press('Discard')];

export const signInAsSampleMember: Step = async (page) => signIn(page, await getSampleMember());

/** Lets `advanceClock` fire the timers that the app sets from now on. */
export const installClock: Step = (page) => page.clock.install();

export const advanceClock =
  (durationMs: number): Step =>
  (page) =>
    page.clock.fastForward(durationMs);

export const setOffline =
  (isOffline: boolean): Step =>
  (page) =>
    page.context().setOffline(isOffline);

/** Leaves the API requests that match the glob `path` unanswered, without a timeout. */
export const holdRequests =
  (path: string): Step =>
  async (page) => {
    await page.evaluate(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
    });
    await page.route(API_URL + path, () => undefined);
  };

/** Answers the API requests that match the glob `path` with an error, by default a server error. */
export const failRequests =
  (path: string, { status, code } = { status: 500, code: 'internal_error' }): Step =>
  (page) =>
    page.route(API_URL + path, (route) =>
      route.fulfill({ status, headers: CORS_HEADERS, json: { status, code } }),
    );

/** Answers the API requests that match the glob `path` with an item that no screen can render. */
export const corruptResponses =
  (path: string): Step =>
  (page) =>
    page.route(API_URL + path, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { items: [{}] } }),
    );

/** Replaces top-level `fields` in the responses to the API requests that match the glob `path`. */
export const overrideResponses =
  (path: string, fields: object): Step =>
  (page) =>
    page.route(API_URL + path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });

/** Taps a notification for a record that does not exist. */
export const openMissingRecord =
  (target: 'conversation' | 'plan' | 'user' | 'valuation'): Step =>
  (page) =>
    page.evaluate((detail) => dispatchEvent(new CustomEvent('notificationtap', { detail })), {
      target,
      targetId: randomUUID(),
    });

export const restartApp: Step = (page) => page.reload();

/** Sets the state that the browser stand-in of a system permission reports. */
export const setPermission =
  (name: 'camera' | 'library' | 'notifications', state: 'denied' | 'requestable'): Step =>
  (page) =>
    page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: `${name}:permission`,
      value: state,
    });

/** Turns on the app lock, restarts the app and dismisses the prompt to unlock it. */
export const lockApp: Step = async (page) => {
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
};

async function choosePdfContent(page: Page, buffer: Buffer) {
  await chooseFile(page, /Choose a file/, {
    name: 'Cedar Ridge K-1.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

/** Answers an open file sheet with a PDF. */
export const choosePdf: Step = async (page) =>
  choosePdfContent(page, await page.pdf({ pageRanges: '1' }));

export const ENCRYPTED_PDF_PASSWORD = 'cedar-ridge';

/** Answers an open file sheet with a PDF that needs ENCRYPTED_PDF_PASSWORD. */
export const chooseEncryptedPdf: Step = async (page) =>
  choosePdfContent(page, await readFile('e2e/scenes/encrypted.pdf'));
