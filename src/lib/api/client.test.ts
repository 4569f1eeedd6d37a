import { onlineManager } from '@tanstack/react-query';
import { type AxiosAdapter, AxiosError } from 'axios';

import { buildErrorReply, createApiStub } from '@/test/api-stub';
import { createFakeServices } from '@/test/fake-services';

import { createApiClient, LONG_REQUEST_TIMEOUT_MS } from './client';
import { createServerClock } from './server-clock';

function createClient(adapter: AxiosAdapter) {
  const { apiUrl, storage } = createFakeServices();
  const serverClock = createServerClock(storage);
  const client = createApiClient({
    apiUrl,
    token: 'token',
    serverClock,
    onUnauthenticated: jest.fn(),
  });
  client.defaults.adapter = adapter;
  return client;
}

const timeOutRequest: AxiosAdapter = (config) =>
  Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config));

beforeEach(() => onlineManager.setOnline(true));

it('counts a request that exceeds the default timeout as offline', async () => {
  await expect(createClient(timeOutRequest).get('/me')).rejects.toMatchObject({ code: 'offline' });

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays online when a long request times out', async () => {
  const request = createClient(timeOutRequest).post(
    '/backup',
    {},
    { timeout: LONG_REQUEST_TIMEOUT_MS },
  );

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
  expect(onlineManager.isOnline()).toBe(true);
});

it.each([200, 404, 502])('counts an HTML page with status %i as offline', async (status) => {
  const client = createClient((config) => {
    const response = { config, status, statusText: '', headers: {}, data: '<html></html>' };
    return status === 200
      ? Promise.resolve(response)
      : Promise.reject(
          new AxiosError('failed', AxiosError.ERR_BAD_RESPONSE, config, null, response),
        );
  });

  await expect(client.delete('/messages/1')).rejects.toMatchObject({ code: 'offline' });
});

it.each([
  ['service_unavailable', 'offline', false],
  ['google_unavailable', 'google_unavailable', true],
] as const)('reports 503 %s as %s', async (code, expectedCode, isOnline) => {
  const api = createApiStub();
  api.on('POST /backup', buildErrorReply(503, code));

  const request = createClient(api.adapter).post('/backup');

  await expect(request).rejects.toMatchObject({ code: expectedCode });
  expect(onlineManager.isOnline()).toBe(isOnline);
});

it('stays online when a request is aborted', async () => {
  const controller = new AbortController();
  const request = createClient(createApiStub().adapter).get('/groups', {
    signal: controller.signal,
  });

  controller.abort();

  await expect(request).rejects.toMatchObject({ code: AxiosError.ERR_CANCELED });
  expect(onlineManager.isOnline()).toBe(true);
});
