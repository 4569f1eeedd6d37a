import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { ApiError, ErrorCode, FieldError } from '@/lib/api/types';

import { buildPage } from './factories';

export type StubRequest = {
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Record<string, unknown>;
  token: string | undefined;
};

/** A response body, or a function that returns or resolves to one. */
export type StubHandler = ((request: StubRequest) => unknown) | object | null;

class ErrorReply {
  constructor(readonly body: ApiError) {}
}

/** A reply that never arrives, although the handler that returns it has run. */
export const NETWORK_ERROR_REPLY = {};

export function buildErrorReply(
  statusCode: number,
  code: ErrorCode,
  fieldErrors?: (Omit<FieldError, 'message'> & { message?: string })[],
): ErrorReply {
  return new ErrorReply({
    statusCode,
    code,
    message: code,
    fieldErrors: fieldErrors?.map((fieldError) => ({ message: fieldError.code, ...fieldError })),
  });
}

export function delayReply<Reply>(reply: Reply, delayMs: number): Promise<Reply> {
  return new Promise((resolve) => setTimeout(resolve, delayMs, reply));
}

export type ApiStub = ReturnType<typeof createApiStub>;

/** Answers requests in place of the network. A route is written as `GET /messages/:id`. */
export function createApiStub(getServerTimestamp = () => Date.now()) {
  const routes: { route: string; handler: StubHandler }[] = [];
  const receivedConfigs: InternalAxiosRequestConfig[] = [];
  let isOffline = false;

  function runHandler(config: InternalAxiosRequestConfig): unknown {
    receivedConfigs.push(config);
    for (const { route, handler } of routes) {
      const request = matchRoute(route, config);
      if (request) {
        return isFunction(handler) ? handler(request) : handler;
      }
    }
    return buildErrorReply(404, 'not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    const reply = isOffline ? NETWORK_ERROR_REPLY : await runHandler(config);
    if (reply === NETWORK_ERROR_REPLY) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const isError = reply instanceof ErrorReply;
    const response = {
      config,
      status: isError ? reply.body.statusCode : 200,
      statusText: '',
      headers: { 'x-server-time': new Date(getServerTimestamp()).toISOString() },
      data: JSON.stringify(isError ? reply.body : reply),
    };
    if (isError) {
      throw new AxiosError(reply.body.code, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  const stub = {
    adapter,
    /** The last handler of a route wins. */
    on: (route: string, handler: StubHandler = null) => {
      routes.unshift({ route, handler });
    },
    setDefault: (route: string, handler: StubHandler) => {
      routes.push({ route, handler });
    },
    getRequests: (route: string) =>
      receivedConfigs.flatMap((config) => matchRoute(route, config) ?? []),
    isOffline: () => isOffline,
    /** Also notifies the app, as NetInfo and the health check would. */
    setOffline: (value: boolean) => {
      isOffline = value;
      act(() => onlineManager.setOnline(!value));
    },
  };

  for (const path of ['messages', 'messages/:id/occurrences', 'groups', 'templates', 'recents']) {
    stub.setDefault(`GET /${path}`, buildPage([]));
  }
  stub.setDefault('GET /failures', { deliveryCount: 0, messageCount: 0, items: [] });
  stub.setDefault('GET /health', { status: 'ok' });
  return stub;
}

function isFunction(handler: StubHandler): handler is (request: StubRequest) => unknown {
  return typeof handler === 'function';
}

function matchRoute(route: string, config: InternalAxiosRequestConfig): StubRequest | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method!.toUpperCase()} ${config.url!}`);
  if (!match) {
    return null;
  }
  const queryEntries = Object.entries<string | number | null | undefined>(config.params ?? {});
  return {
    params: { ...match.groups },
    query: Object.fromEntries(queryEntries.map(([name, value]) => [name, value?.toString()])),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
    token: /^Bearer (.+)$/.exec(config.headers.Authorization as string)?.[1],
  };
}
