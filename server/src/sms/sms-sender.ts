/**
 * `gateway_unavailable` and `gateway_rejected` guarantee that the text was not sent.
 * After `outcome_unknown` it may have been.
 */
export type SmsSendError = 'gateway_unavailable' | 'gateway_rejected' | 'outcome_unknown';

export type SmsSendResult =
  { status: 'accepted'; providerId: string } | { status: 'failed'; error: SmsSendError };

export abstract class SmsSender {
  /** `to` is in E.164. `reference` identifies the attempt, and comes back in its receipts. */
  abstract send(to: string, body: string, reference: string): Promise<SmsSendResult>;
}
