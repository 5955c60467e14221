import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ChangeFeed } from '@/ports/account';
import type { Clock } from '@/ports/core';
import { ApiError, createFakeAccounts, type FakeAccounts } from '@dev/fakeAccounts';

export type FakeBackendSwitches = {
  delayMs: number;
  /** Requests get no response and fail after their timeout. */
  isTimingOut: boolean;
  /** Every request with a token gets 401. */
  isUnauthorized: boolean;
};

/** The account and sync API in memory. Hand `httpAdapter` and `changeFeed` to a device. */
export type FakeBackend = {
  httpAdapter: AxiosAdapter;
  changeFeed: ChangeFeed;
  switches: FakeBackendSwitches;
  /** The mails sent so far, oldest first. */
  mails: { email: string; code: string }[];
  createBackup: FakeAccounts['createBackup'];
};

export function createFakeBackend(clock: Clock): FakeBackend {
  const accounts = createFakeAccounts();
  const switches = { delayMs: 0, isTimingOut: false, isUnauthorized: false };
  const mails: FakeBackend['mails'] = [];
  const listeners = new Set<{ token: string; onChange: () => void }>();
  let nowMs = 0;

  function waitForDelay(durationMs: number): Promise<void> {
    return new Promise((resolve) => clock.setTimer(resolve, durationMs));
  }

  function notifyTokens(tokens: string[]): void {
    listeners.forEach(({ token, onChange }) => tokens.includes(token) && onChange());
  }

  function handleRequest(config: InternalAxiosRequestConfig): [status: number, body?: unknown] {
    // A simulated clock can stand still, whereas a real request takes time.
    nowMs = Math.max(nowMs + 1, clock.getNowMs());
    const token = String(config.headers.Authorization ?? '').replace('Bearer ', '');
    if (token && switches.isUnauthorized) throw new ApiError('unauthorized', 401);
    const body = JSON.parse(config.data ?? 'null');

    switch (`${config.method} ${config.url?.replace(/^\/routes\/.+/, '/routes/{id}')}`) {
      case 'post /auth/request': {
        const { email, code } = accounts.issueCode(body.email, nowMs);
        mails.push({ email, code });
        return [202, { email }];
      }
      case 'post /auth/verify':
        return [200, accounts.verifyCode(body.email, body.code, nowMs)];
      case 'post /auth/logout':
        accounts.revokeToken(token);
        return [204];
      case 'delete /account': {
        const otherTokens = accounts.listOtherTokens(token);
        accounts.deleteAccount(token);
        notifyTokens(otherTokens);
        return [204];
      }
      case 'get /sync':
        return [200, accounts.readChanges(token, config.params.since, nowMs)];
      case 'put /routes/{id}': {
        const [route, isChanged] = accounts.mergeUpload(token, body, nowMs);
        if (isChanged) notifyTokens(accounts.listOtherTokens(token));
        return [200, route];
      }
      default:
        throw new ApiError('not_found', 404);
    }
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    function buildResponse(status: number, body: unknown): AxiosResponse {
      return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    }

    const timeoutMs = config.timeout ?? 0;
    if (switches.isTimingOut || (timeoutMs > 0 && switches.delayMs >= timeoutMs)) {
      await waitForDelay(timeoutMs);
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED, config);
    }
    if (switches.delayMs > 0) await waitForDelay(switches.delayMs);
    try {
      const [status, body] = handleRequest(config);
      return buildResponse(status, body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const response = buildResponse(error.status, { code: error.code, message: error.message });
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  }

  return {
    switches,
    mails,
    createBackup: accounts.createBackup,
    httpAdapter: sendRequest,
    changeFeed: {
      watchChanges: (_apiUrl, token, onChange) => {
        const listener = { token, onChange };
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}
