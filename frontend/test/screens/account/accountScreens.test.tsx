import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { renderApp } from '@test/support/renderApp';
import { createTestBackend, EMAIL } from '@test/support/syncPhone';

let backend, device, account;

beforeEach(async () => {
  backend = createTestBackend();
  const { clock, httpAdapter, changeFeed } = backend;
  device = { ...createSimulatedDevice({ clock, httpAdapter }), changeFeed };
  account = (await renderApp(device)).services.account;
});

const getStatus = () => account.store.getState().status;

async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

function enterText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function openLink(query) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return act(async () => listener({ url: `waychime://sign-in?${query}` }));
}

async function openAccount() {
  await pressButton('Settings');
  await pressButton(/^Account,/);
}

async function submitEmail(email = EMAIL) {
  await openAccount();
  await pressButton('Sign in');
  await enterText('Email address', email);
  await pressButton('Email me a code');
}

async function signIn() {
  await submitEmail();
  await enterText('Code', await backend.receiveCode(EMAIL));
  await screen.findByText('Everything is synced');
}

test('the last digit of the code signs in and returns to the account', async () => {
  await signIn();

  expect(screen.getByText(`Signed in as ${EMAIL}`)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});

test('a malformed address is reported without a request', async () => {
  await submitEmail('walker');

  expect(screen.getByText(/^Enter a whole email address/)).toBeOnTheScreen();
  expect(backend.mails).toEqual([]);
});

test('a timeout is reported and keeps the typed address', async () => {
  backend.switches.isTimingOut = true;
  await submitEmail();

  await act(() => backend.clock.advance(10_000));

  expect(await screen.findByText(/server is not answering/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a wrong code is reported', async () => {
  await submitEmail();

  await enterText('Code', backend.mails[0].code === '11111111' ? '22222222' : '11111111');

  expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

test('returning to Sign in continues at the code', async () => {
  await submitEmail();
  await pressButton('Back');

  await pressButton('Sign in');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
});

test('"I already have a code" opens the code form without a new request', async () => {
  await submitEmail();
  await pressButton('Use another address');

  await pressButton('I already have a code');

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  expect(backend.mails).toHaveLength(1);
});

test('a link requested on this phone signs in and closes the code form', async () => {
  await submitEmail();

  await openLink(new URLSearchParams(backend.mails[0]));

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a link that this phone did not request waits for confirmation', async () => {
  await backend.httpAdapter({
    method: 'post',
    url: '/auth/request',
    headers: {},
    data: JSON.stringify({ email: 'stranger@example.org' }),
  });

  await openLink(new URLSearchParams(backend.mails[0]));
  await screen.findByText('Is this your account?');
  expect(getStatus()).toBe('signedOut');

  await pressButton('Yes, sign in');
  expect(getStatus()).toBe('signedIn');
});

test('a link does not replace the signed-in account', async () => {
  await signIn();

  await openLink('email=stranger%40example.org&code=12345678');

  expect(await screen.findByText('You are already signed in')).toBeOnTheScreen();
  expect(account.store.getState().user.email).toBe(EMAIL);
});

test.each(['', 'email=a&email=b&code=1', `email=${EMAIL}`])(
  'the incomplete link "%s" offers a new code',
  async (query) => {
    await openLink(query);

    await pressButton('Email me a code');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  },
);

test('the account is deleted only after confirmation', async () => {
  await signIn();

  await pressButton(/^Delete account/);
  expect(getStatus()).toBe('signedIn');
  await pressButton('Delete account');

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(account.store.getState().user).toBeNull();
});

test('a 401 on the sync screen returns to the account and offers sign-in', async () => {
  await signIn();
  await pressButton(/^Sync,/);
  backend.switches.isUnauthorized = true;

  await pressButton('Sync now');

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
