import { receiveMail } from '@dev/inbox';

export async function openAccount(app) {
  await app.press('common.tabs.settings', 'tab');
  await app.press('account.title');
}

/** Starts on the Account screen and ends on the code form. */
export async function requestCode(app, email) {
  await app.press('account.signIn.action');
  await app.page.getByRole('textbox').fill(email);
  await app.press('account.signIn.sendCode');
  await app.expectText('account.code.title');
  return receiveMail(email);
}

/** Starts and ends on the Account screen. */
export async function signIn(app, email) {
  const { code } = await requestCode(app, email);
  await app.page.getByRole('textbox').fill(code);
  await app.expectText('account.sync.states.synced.title');
}

/** Opens what the phone would receive as waychime://sign-in. */
export function openSignInLink(app, parameters) {
  return app.page.goto(`/sign-in?${new URLSearchParams(parameters)}`);
}
