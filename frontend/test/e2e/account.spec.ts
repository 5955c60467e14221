import { createUniqueEmail } from '@dev/inbox';
import { createSignedInPhone } from '@test/support/syncPhone';

import { openAccount, openSignInLink, requestCode, signIn } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { createRealBackend } from './support/realBackend';

test('the mailed link restarts the app and signs in, also after a scanner opened it', async ({
  app,
  page,
}) => {
  const email = createUniqueEmail().replace('@', "+o'hara@");
  await app.open();
  await openAccount(app);
  const { link } = await requestCode(app, email);
  await page.request.get(link);

  await page.goto(link);
  const appLink = new URL(await page.getByRole('link').getAttribute('href'));
  expect(`${appLink.protocol}//${appLink.host}`).toBe('waychime://sign-in');
  await openSignInLink(app, appLink.searchParams);

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await expect(page.getByText('Where to?')).toBeVisible();
});

test('a link that starts the app before onboarding returns to onboarding', async ({
  app,
  page,
}) => {
  await app.open({ settings: { isOnboarded: false } });
  const firstHeading = await page.getByRole('heading').first().innerText();
  await openSignInLink(app, { email: 'walker@example.org', code: '12345678' });

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading').first()).toHaveText(firstHeading);
});

test("acceptance check 12: a route deleted in the app leaves the helper's phone", async ({
  app,
  page,
}) => {
  const email = createUniqueEmail();
  const helper = await createSignedInPhone(createRealBackend(), email);
  await helper.addHazard(await helper.saveRoute('Library'), 'Open trench');
  await app.open();
  await openAccount(app);
  await signIn(app, email);
  await app.press('common.back');
  await app.press('common.tabs.routeBook', 'tab');

  await page.getByRole('button', { name: 'Delete Library' }).click();
  await app.press('routes.delete.confirm');

  await expect(page.getByText('No saved routes yet')).toBeVisible();
  await expect.poll(helper.listRoutes).toEqual([]);
  helper.kill();
});
