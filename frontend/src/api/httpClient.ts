import {
  type AxiosAdapter,
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  create,
  isAxiosError,
} from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/** axios returns a body that is not JSON, such as a proxy's maintenance page, as a string. */
function requireJsonBody(response: AxiosResponse): AxiosResponse {
  if (typeof response.data !== 'string' || response.status === 204) return response;
  const { config } = response;
  throw new AxiosError(
    `The body of ${config.url} is not JSON.`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
  );
}

export function createHttpClient(baseURL: string, adapter?: AxiosAdapter): AxiosInstance {
  const httpClient = create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.response.use(requireJsonBody);
  return httpClient;
}

/** Returns the `code` of the server's error body, or null when the server did not answer. */
export function getErrorCode(error: unknown): string | null {
  return isAxiosError<{ code?: string }>(error) ? (error.response?.data?.code ?? null) : null;
}
