import { describe, expect, it } from 'vitest';
import { buildKannelSettings } from '../../../test/factories/kannel-settings.js';
import { type HttpStub, startHttpStub } from '../../../test/support/http-stub.js';
import { captureLogs } from '../../../test/support/log-capture.js';
import { KannelSmsSender } from './kannel-sms-sender.js';

/** Answers with each status in turn, and then repeats the last one. */
function startGatewayStub(firstStatus: number, ...laterStatuses: number[]): Promise<HttpStub> {
  let status = firstStatus;
  return startHttpStub((_request, response) => {
    response.writeHead(status).end('Reply');
    status = laterStatuses.shift() ?? status;
  });
}

function sendText(stub: HttpStub, timeoutMs = 20_000) {
  return new KannelSmsSender(buildKannelSettings(stub.url), timeoutMs).send(
    '+14155550132',
    'Hello 😀',
    'reference-1',
  );
}

describe('KannelSmsSender', () => {
  it('posts the text with the recipient and credentials in headers', async () => {
    const stub = await startGatewayStub(202);

    await sendText(stub);

    expect(stub.requests).toMatchObject([
      {
        method: 'POST',
        body: 'Hello 😀',
        headers: {
          'x-kannel-to': '+14155550132',
          'x-kannel-username': 'sendcue',
          'x-kannel-password': 'kannel-password',
        },
      },
    ]);
  });

  it('returns the reference as providerId on 202', async () => {
    const stub = await startGatewayStub(202);

    expect(await sendText(stub)).toEqual({ status: 'accepted', providerId: 'reference-1' });
  });

  it.each([
    [400, 'gateway_rejected'],
    [403, 'gateway_rejected'],
    [500, 'outcome_unknown'],
    [504, 'outcome_unknown'],
  ])('reports %i as %s after one request', async (status, error) => {
    const stub = await startGatewayStub(status, 202);

    expect(await sendText(stub)).toEqual({ status: 'failed', error });
  });

  it('retries a brief 503', async () => {
    const stub = await startGatewayStub(503, 202);

    expect(await sendText(stub)).toMatchObject({ status: 'accepted' });
  });

  it('reports a lasting 503 as gateway_unavailable', async () => {
    const stub = await startGatewayStub(503);

    expect(await sendText(stub)).toEqual({ status: 'failed', error: 'gateway_unavailable' });
  });

  it('reports a refused connection as gateway_unavailable', async () => {
    const stub = await startGatewayStub(202);
    stub.close();

    expect(await sendText(stub)).toEqual({ status: 'failed', error: 'gateway_unavailable' });
  });

  it('reports a connection that drops after the request as outcome_unknown', async () => {
    const stub = await startHttpStub((_request, response) => response.destroy());

    expect(await sendText(stub)).toEqual({ status: 'failed', error: 'outcome_unknown' });
  });

  it('reports a timeout as outcome_unknown', async () => {
    const stub = await startHttpStub(() => undefined);

    expect(await sendText(stub, 100)).toEqual({ status: 'failed', error: 'outcome_unknown' });
  });

  it('logs a failure without the text, the number or the password', async () => {
    const stub = await startHttpStub((_request, response) => response.destroy());
    const logs = captureLogs();

    await sendText(stub);

    expect(logs.getText()).toContain('reference-1');
    expect(logs.getText()).not.toMatch(/Hello|4155550132|kannel-password/);
  });
});
