import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createAccountApi, isUnauthorized } from '@/api/accountApi';
import type { Observable } from '@/ports/core';
import {
  type AccountState,
  accountStateSchema,
  INITIAL_ACCOUNT_STATE,
  listFormerUserIds,
} from '@/services/account/accountState';
import { createCredentialStore, type Credentials } from '@/services/account/credentialStore';
import { removeSyncedRoutes, transferRoutes } from '@/services/account/routeOwnership';
import { removeCheckpoint } from '@/services/account/syncCheckpoint';
import { startSyncSession, type SyncSession } from '@/services/account/syncSession';
import { INITIAL_SYNC_STATE, type SyncState } from '@/services/account/syncState';
import { readStoredValue, writeStoredValue } from '@/services/core/storedValue';
import type { BaseServices } from '@/services/createBaseServices';
import type { RouteRepository } from '@/services/routes/routeRepository';

const STORAGE_KEY = 'account';

/** Operations run one at a time, and reject with the request's or the storage's error. */
export interface AccountService {
  store: Observable<AccountState>;
  syncStore: Observable<SyncState>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. The account's routes stay in the route book. */
  signOut(): Promise<void>;
  /** Signed out only: takes the last account's routes out of the route book. */
  removeLocalRoutes(): Promise<void>;
  /** Deletes everything on the server. This device's routes become ownerless. */
  deleteAccount(): Promise<void>;
  syncNow(): Promise<void>;
}

export async function createAccountService(
  services: BaseServices & { routeRepository: RouteRepository },
): Promise<AccountService> {
  const { adapters, routeRepository } = services;
  const { storage } = adapters;
  const api = createAccountApi(services.httpClient);
  const credentialStore = createCredentialStore(adapters.secureStorage, api);
  const mutex = new Mutex();
  const storedState = await readStoredValue(storage, STORAGE_KEY, accountStateSchema);
  const store = createStore(() => storedState ?? INITIAL_ACCOUNT_STATE);
  const syncStore = createStore(() => INITIAL_SYNC_STATE);
  let session: (SyncSession & { credentials: Credentials }) | null = null;

  function showState(changes: Partial<AccountState>): void {
    store.setState(changes);
    routeRepository.setOwner(store.getState().user?.id ?? null);
  }

  async function saveState(changes: Partial<AccountState>): Promise<void> {
    await writeStoredValue(storage, STORAGE_KEY, { ...store.getState(), ...changes });
    showState(changes);
  }

  function stopSync(): void {
    session?.stop();
    session = null;
    syncStore.setState(INITIAL_SYNC_STATE);
  }

  function startSync(credentials: Credentials): void {
    const options = {
      credentials,
      formerUserIds: listFormerUserIds(store.getState()),
      onStateChange: syncStore.setState,
      onUnauthorized: expireSession,
    };
    session = { ...startSyncSession({ adapters, api, routeRepository }, options), credentials };
  }

  function expireSession(): void {
    stopSync();
    showState({ status: 'expired' });
    services.messages.showToast({
      text: services.getFormatter().t('account.expired.toast'),
      tone: 'error',
    });
    // After a failed write, the next start receives the 401 again.
    mutex.runExclusive(() => saveState({})).catch(() => {});
  }

  async function requestCode(typedEmail: string): Promise<void> {
    const { language } = services.settings.store.getState();
    const email = await api.requestCode({ email: typedEmail, language });
    await saveState({ codeRequest: { email, requestedAtMs: adapters.clock.getNowMs() } });
  }

  async function signIn(typedEmail: string, code: string): Promise<void> {
    if (session) throw new Error('signIn requires the signed-out state.');
    const { token, userId, email } = await api.verifyCode({ email: typedEmail, code });
    const user = { id: userId, email };
    const otherUsers = store.getState().knownUsers.filter(({ id }) => id !== userId);
    await credentialStore.replaceCredentials({ userId, email, token });
    const knownUsers = [...otherUsers, user];
    await saveState({ status: 'signedIn', user, knownUsers, codeRequest: null });
    startSync({ userId, email, token });
  }

  async function signOut(): Promise<void> {
    await saveState({ status: 'signedOut' });
    stopSync();
    // If this fails, the next start retires the token.
    await credentialStore.replaceCredentials(null);
  }

  function hasRecords(userId: string): boolean {
    return routeRepository.listSummaries().some(({ ownerId }) => ownerId === userId);
  }

  /** Drops the last account, and its address too unless it still owns hidden records. */
  async function forgetUser(userId: string): Promise<void> {
    const ownsRecords = hasRecords(userId);
    const knownUsers = store.getState().knownUsers.filter(({ id }) => ownsRecords || id !== userId);
    await saveState({ status: 'signedOut', user: null, knownUsers });
  }

  async function removeLocalRoutes(): Promise<void> {
    const { user } = store.getState();
    if (session || !user) return;
    // The cursor is removed first: if it outlived the records, the next sign-in would not pull them.
    await removeCheckpoint(storage, user.id);
    await removeSyncedRoutes(routeRepository, user.id);
    await forgetUser(user.id);
  }

  async function deleteAccount(): Promise<void> {
    if (!session) throw new Error('deleteAccount requires the signed-in state.');
    const { credentials } = session;
    stopSync();
    try {
      await api.deleteAccount(credentials.token);
    } catch (error) {
      if (isUnauthorized(error)) expireSession();
      else startSync(credentials);
      throw error;
    }
    showState({ status: 'signedOut' });
    await signOut();
    await removeCheckpoint(storage, credentials.userId);
    await transferRoutes(routeRepository, [credentials.userId], null);
    await forgetUser(credentials.userId);
  }

  /** Rebuilds an unreadable account record from the keychain. An uninstall leaves no routes. */
  async function recoverState(): Promise<void> {
    const credentials = await credentialStore.readCredentials();
    if (!credentials || !hasRecords(credentials.userId)) return;
    const user = { id: credentials.userId, email: credentials.email };
    store.setState({ status: 'signedIn', user, knownUsers: [user] });
    // After a failed write, the next start recovers it again.
    await saveState({}).catch(() => {});
  }

  async function restoreSession(): Promise<void> {
    if (!storedState) await recoverState();
    const { status, user } = store.getState();
    showState({ status: status === 'signedIn' ? 'expired' : status });
    const credentials = await credentialStore.readCredentials();
    if (status === 'signedIn' && credentials && credentials.userId === user?.id) {
      showState({ status });
      startSync(credentials);
    } else if (credentials) {
      // The iOS keychain keeps the token of an uninstalled app.
      await credentialStore.replaceCredentials(null);
    }
    void credentialStore.revokeRetiredTokens();
  }

  // Guidance must start even when the keychain cannot be read.
  await restoreSession().catch(() => {});
  for (const observable of [adapters.isOnline, adapters.isForeground]) {
    observable.subscribe((isActive) => isActive && void credentialStore.revokeRetiredTokens());
  }

  return {
    store,
    syncStore,
    requestCode: (email) => mutex.runExclusive(() => requestCode(email)),
    signIn: (email, code) => mutex.runExclusive(() => signIn(email, code)),
    signOut: () => mutex.runExclusive(signOut),
    removeLocalRoutes: () => mutex.runExclusive(removeLocalRoutes),
    deleteAccount: () => mutex.runExclusive(deleteAccount),
    syncNow: async () => session?.syncNow(),
  };
}
