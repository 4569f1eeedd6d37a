import { describe, expect, it } from 'vitest';
import { buildKannelSettings } from '../../../test/factories/kannel-settings.js';
import { type HttpStub, startHttpStub } from '../../../test/support/http-stub.js';
import { captureLogs } from '../../../test/support/log-capture.js';
import { signReference } from './callback-signature.js';
import { KannelSmsSender } from './kannel-sms-sender.js';

/** Answers with each status in turn, and then repeats the last one. */
function startGatewayStub(firstStatus: number, ...laterStatuses: number[]): Promise<HttpStub> {
  let status = firstStatus;
  return startHttpStub((_request, response) => {
    response.writeHead(status).end('Reply');
    status = laterStatuses.shift() ?? status;
  });
}

function sendText(stub: HttpStub, { body = 'Hello 😀', timeoutMs = 20_000 } = {}) {
  return new KannelSmsSender(buildKannelSettings(stub.url), timeoutMs).send(
    '+14155550132',
    body,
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

  it.each([
    ['Hello\n- Dana', '0'],
    ['Café €5 {ok}', '0'],
    ['Don’t', '2'],
    ['Привет', '2'],
    ['😀', '2'],
  ])('sends %j with coding %s', async (body, expectedCoding) => {
    const stub = await startGatewayStub(202);

    await sendText(stub, { body });

    expect(stub.requests[0]?.headers['x-kannel-coding']).toBe(expectedCoding);
  });

  it('requests receipts at a signed URL with an unescaped status placeholder', async () => {
    const stub = await startGatewayStub(202);
    const signature = signReference('reference-1', buildKannelSettings().callbackSecret);

    await sendText(stub);

    expect(stub.requests[0]?.headers['x-kannel-dlr-url']).toBe(
      `http://127.0.0.1:3000/kannel/receipts?reference=reference-1&signature=${signature}&status=%d`,
    );
  });

  it('refuses a text that Kannel would truncate', async () => {
    const stub = await startGatewayStub(202);

    const result = await sendText(stub, { body: 'ж'.repeat(32 * 67 + 1) });

    expect(result).toEqual({ status: 'failed', error: 'gateway_rejected' });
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

    expect(await sendText(stub, { timeoutMs: 100 })).toEqual({
      status: 'failed',
      error: 'outcome_unknown',
    });
  });

  it('logs a failure without the text, the number or the password', async () => {
    const stub = await startHttpStub((_request, response) => response.destroy());
    const logs = captureLogs();

    await sendText(stub);

    expect(logs.getText()).toContain('reference-1');
    expect(logs.getText()).not.toMatch(/Hello|4155550132|kannel-password/);
  });
});
