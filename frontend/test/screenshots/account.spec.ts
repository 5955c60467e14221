import { createUniqueEmail } from '@dev/inbox';
import { buildRoute } from '@test/support/routeFixtures';

import { openAccount, openSignInLink, requestCode, signIn } from '../e2e/support/accountFlows';
import { API_URL } from '../e2e/support/addresses';
import { saveScreenshot, test } from './fixtures';

const UNKNOWN_CODE = '00000000';

function hideToast(page) {
  return page.evaluate(() => window.preview.services.messages.hideToast());
}

function addRoute(page, name) {
  return page.evaluate(
    (route) => {
      const { routeRepository } = window.preview.services;
      const { ownerId } = routeRepository.store.getState();
      const record = { route: { ...route, ownerId }, isSynced: false };
      return routeRepository.updateRecord(route.id, () => record);
    },
    buildRoute({ id: crypto.randomUUID(), name }),
  );
}

function failRequests(page, path, status, code) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(`${API_URL}${path}`, (route) =>
    route.fulfill({ status, headers, json: { code } }),
  );
}

async function openSignedInAccount(app) {
  await app.open();
  await addRoute(app.page, 'Central Library');
  await openAccount(app);
  await signIn(app, createUniqueEmail());
  await hideToast(app.page);
}

test('Sign in @main', async ({ app, page, captureScreen }) => {
  await app.open();
  await openAccount(app);
  await captureScreen('account-signed-out');
  await app.press('account.signIn.action');
  await captureScreen('sign-in-email');
  await app.press('account.signIn.sendCode');
  await captureScreen('sign-in-email-invalid');
  await app.press('common.back');
  await requestCode(app, createUniqueEmail());
  await page.getByRole('textbox').fill('4815');
  await captureScreen('sign-in-code');
  await page.getByRole('textbox').fill(UNKNOWN_CODE);
  await app.expectText('account.errors.invalidCode');
  await captureScreen('sign-in-code-wrong');
});

test('Sign in offline', async ({ app, page, captureScreen }) => {
  await app.open();
  await openAccount(app);
  await app.setOnline(false);
  await app.press('account.signIn.action');
  await page.getByRole('textbox').fill('walker@example.org');
  await app.press('account.signIn.sendCode');
  await app.expectText('account.errors.offline');
  await captureScreen('sign-in-offline');
});

test('Sign-in link', async ({ app, page, captureScreen }) => {
  await app.open();
  await openSignInLink(app, { email: 'walker@example.org', code: UNKNOWN_CODE });
  await page.getByRole('heading').first().waitFor();
  await captureScreen('sign-in-link-confirm');
  await app.press('account.link.confirm');
  await app.expectText('account.link.invalid');
  await captureScreen('sign-in-link-invalid');
});

test('Sign-in mail and its page @main', async ({ app, page }, { project }) => {
  await app.open();
  await openAccount(app);
  const { html, link } = await requestCode(app, createUniqueEmail());
  await page.goto(link);
  await saveScreenshot(page, project, 'sign-in-link-page');
  await page.goto('about:blank');
  await page.setContent(html);
  await saveScreenshot(page, project, 'sign-in-mail');
});

test('Account @main', async ({ app, page, captureScreen }) => {
  await openSignedInAccount(app);
  await captureScreen('account');
  await app.press('account.delete.action');
  await captureScreen('account-delete');
  await app.press('common.cancel');
  await app.press('account.signOut.action');
  await captureScreen('account-sign-out');
  await app.press('account.signOut.action');
  await app.expectText('account.signedOut.keptTitle');
  await hideToast(page);
  await captureScreen('account-routes-kept');
  await app.press('account.signIn.action');
  await page.getByRole('textbox').fill('helper@example.org');
  await captureScreen('sign-in-switch');
});

test('Sync @main', async ({ app, page, captureScreen }) => {
  await openSignedInAccount(app);
  await app.press('account.sync.title');
  await captureScreen('sync-done');
  await app.setOnline(false);
  await addRoute(page, 'Market Square');
  await captureScreen('sync-offline');
});

test('Sync failures', async ({ app, page, captureScreen }) => {
  await openSignedInAccount(app);
  await app.press('account.sync.title');
  await failRequests(page, '/routes/*', 422, 'too_many_hazards');
  await addRoute(page, 'Market Square');
  await app.expectText('account.sync.states.refused.title');
  await captureScreen('sync-refused');
  await failRequests(page, '/routes/*', 503, 'service_unavailable');
  await app.press('account.sync.syncNow');
  await app.expectText('account.sync.states.serverFailure.title');
  await captureScreen('sync-server-failure');
  await failRequests(page, '/routes/*', 401, 'unauthorized');
  await app.expectText('account.expired.title');
  await captureScreen('account-expired');
});
