import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { createContext, use } from 'react';
import { z } from 'zod';

import { RequestError, ResponseError } from './errors';
import type { ServerClock } from './server-clock';
import type { ApiError } from './types';

/** An API that is slower than this counts as offline. */
const REQUEST_TIMEOUT_MS = 10_000;
/** For backup and restore. Exceeding it fails with `timeout` and does not count as offline. */
export const LONG_REQUEST_TIMEOUT_MS = 300_000;

const apiErrorSchema = z.object({ statusCode: z.number(), code: z.string(), message: z.string() });

type ApiClientOptions = {
  apiUrl: string;
  token: string | undefined;
  serverClock: ServerClock;
  onUnauthenticated: () => void;
};

/**
 * Creates a client that is bound to one session token for its lifetime. It rejects with a
 * RequestError, and reports to `onlineManager` whether each request reached the API.
 */
export function createApiClient(options: ApiClientOptions): AxiosInstance {
  const api = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    responseType: 'json',
    // Strict parsing keeps a captive portal's HTML page from passing as a successful write.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  });

  function recordResponse(response: AxiosResponse) {
    const serverTime: unknown = response.headers['x-server-time'];
    if (typeof serverTime === 'string') {
      options.serverClock.recordServerTime(serverTime);
    }
    onlineManager.setOnline(true);
    return response;
  }

  function convertError(error: AxiosError): RequestError {
    const { response, config } = error;
    if (error.code === AxiosError.ETIMEDOUT && config?.timeout !== REQUEST_TIMEOUT_MS) {
      return new RequestError('timeout', error.message);
    }
    // A response without the ApiError body comes from a proxy, not from the API.
    if (!response || !isApiError(response.data) || response.data.code === 'service_unavailable') {
      onlineManager.setOnline(false);
      return new RequestError('offline', error.message);
    }
    recordResponse(response);
    if (response.data.code === 'unauthenticated') {
      options.onUnauthenticated();
    }
    return new ResponseError(response.data);
  }

  api.interceptors.response.use(recordResponse, (error: unknown) => {
    const isFailure = axios.isAxiosError(error) && error.code !== AxiosError.ERR_CANCELED;
    throw isFailure ? convertError(error) : error;
  });
  return api;
}

function isApiError(body: unknown): body is ApiError {
  return apiErrorSchema.safeParse(body).success;
}

export const ApiClientContext = createContext<AxiosInstance | null>(null);

export function useApiClient(): AxiosInstance {
  const api = use(ApiClientContext);
  if (!api) {
    throw new Error('useApiClient must be called inside ApiClientContext');
  }
  return api;
}
