import { SERVER_TIME_HEADER, type ApiErrorBody } from '@sidelight/contracts';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { getDevice } from '../device/device.ts';
import { expireSession, getSessionToken } from '../stores/sessionStore.ts';
import { synchronizeClock } from '../utils/serverClock.ts';
import { toRequestError } from './requestError.ts';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves with the response body, or rejects with a `RequestError`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  token: string | null = getSessionToken(),
): Promise<Body> {
  const sentAtMs = Date.now();
  try {
    const response = await axios.request<Body>({
      baseURL: getDevice().apiUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      ...config,
    });
    synchronizeClock(Number(response.headers[SERVER_TIME_HEADER]), sentAtMs);
    return response.data;
  } catch (error) {
    const axiosError = error as AxiosError<ApiErrorBody>;
    synchronizeClock(Number(axiosError.response?.headers[SERVER_TIME_HEADER]), sentAtMs);
    const requestError = toRequestError(axiosError);
    if (token && requestError.code === 'UNAUTHENTICATED') expireSession(token);
    throw requestError;
  }
}

export const api = {
  get: <Body>(url: string, params?: object): Promise<Body> => sendRequest({ url, params }),
  post: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: 'POST', url, data }),
  put: <Body = void>(url: string, data?: object): Promise<Body> => sendRequest({ method: 'PUT', url, data }),
  patch: <Body = void>(url: string, data: object): Promise<Body> => sendRequest({ method: 'PATCH', url, data }),
  delete: <Body = void>(url: string): Promise<Body> => sendRequest({ method: 'DELETE', url }),
};

/** Media URLs in responses are relative to the API. */
export function getMediaUrl(relativeUrl: string): string {
  return getDevice().apiUrl + relativeUrl;
}
