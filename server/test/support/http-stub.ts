import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface StubRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface HttpStub {
  url: string;
  /** Every request received, oldest first. */
  requests: StubRequest[];
  close: () => void;
}

type StubHandler = (request: StubRequest, response: ServerResponse) => void;

/** Starts an HTTP server on a free loopback port, and closes it when the test ends. */
export async function startHttpStub(handleRequest: StubHandler): Promise<HttpStub> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const requests: StubRequest[] = [];
  server.on('request', (message, response) => {
    void text(message).then((body) => {
      const { method = 'GET', url: path = '/', headers } = message;
      const request = { method, url: new URL(path, url), headers, body };
      requests.push(request);
      handleRequest(request, response);
    });
  });
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url, requests, close };
}

export function sendJson(response: ServerResponse, statusCode: number, body: unknown): void {
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
