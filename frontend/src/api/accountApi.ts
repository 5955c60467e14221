import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';

import type { components } from '@/api/schema';

type Schemas = components['schemas'];
export type Session = Schemas['Session'];
export type SyncPage = Schemas['SyncPage'];
export type RemoteRoute = Schemas['SavedRoute'];

/** A page or a route can be 2 MB. */
const SYNC_TIMEOUT_MS = 60_000;
const REFUSAL_STATUSES = [400, 413, 422];

export interface AccountApi {
  /** Returns the address in the server's normal form. */
  requestCode(request: Schemas['CodeRequest']): Promise<string>;
  verifyCode(verification: Schemas['CodeVerification']): Promise<Session>;
  revokeToken(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  getChanges(token: string, cursor: string | null, signal?: AbortSignal): Promise<SyncPage>;
  /** Returns the route as merged by the server. */
  putRoute(token: string, route: RemoteRoute, signal?: AbortSignal): Promise<RemoteRoute>;
}

export function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** The server rejects the request's content, so repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return isAxiosError(error) && REFUSAL_STATUSES.includes(error.response?.status ?? 0);
}

function authorizeRequest(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Tokens are passed per call, so that a request never goes out under a later sign-in's token. */
export function createAccountApi(httpClient: AxiosInstance): AccountApi {
  return {
    requestCode: async (request) =>
      (await httpClient.post<Schemas['EmailAddress']>('/auth/request', request)).data.email,
    verifyCode: async (verification) =>
      (await httpClient.post<Session>('/auth/verify', verification)).data,
    revokeToken: async (token) => {
      await httpClient.post('/auth/logout', undefined, authorizeRequest(token));
    },
    deleteAccount: async (token) => {
      await httpClient.delete('/account', authorizeRequest(token));
    },
    getChanges: async (token, cursor, signal) => {
      const params = { since: cursor };
      const config = { ...authorizeRequest(token), params, signal, timeout: SYNC_TIMEOUT_MS };
      return (await httpClient.get<SyncPage>('/sync', config)).data;
    },
    putRoute: async (token, route, signal) => {
      const config = { ...authorizeRequest(token), signal, timeout: SYNC_TIMEOUT_MS };
      return (await httpClient.put<RemoteRoute>(`/routes/${route.id}`, route, config)).data;
    },
  };
}
