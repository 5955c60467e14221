import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
  return create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the `code` of the server's error body, or null when the server did not answer. */
export function getErrorCode(error: unknown): string | null {
  return isAxiosError<{ code?: string }>(error) ? (error.response?.data?.code ?? null) : null;
}
