import {
  type DeliveryError,
  type DeliveryRow,
  type ReceiptStatus,
} from '../database/schema/deliveries.js';
import type { SmsSendResult } from '../sms/sms-sender.js';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 5 * 60_000;

/** Maximum time from `dueAt` to a send, and from a send to a receipt that causes a retry. */
export const SEND_WINDOW_MS = 6 * 60 * 60_000;

/**
 * The highest precedence wins, so the order in which receipts arrive is irrelevant. `rejected`
 * overrides `delivered` because only the first part of a multipart SMS reports delivery.
 */
const RECEIPT_PRECEDENCE: Record<ReceiptStatus, number> = {
  accepted: 1,
  undelivered: 2,
  delivered: 3,
  rejected: 4,
};

/** For `blocked` and `released`, `SmsSender.send` was not called. */
export type AttemptResult =
  | SmsSendResult
  | { status: 'blocked'; error: 'opted_out' | 'quota_exceeded' }
  | { status: 'released' };

/** A delivery with the state of its latest attempt. */
export type DeliveryAttempt = Pick<
  DeliveryRow,
  | 'id'
  | 'userId'
  | 'messageId'
  | 'state'
  | 'error'
  | 'providerId'
  | 'sentAt'
  | 'dueAt'
  | 'attemptCount'
  | 'attemptedAt'
  | 'reference'
  | 'receiptStatus'
  | 'leaseExpiresAt'
> & { isMessageCancelled: boolean };

/** Returns the earliest `dueAt` that may still be sent at `currentTime`. */
export function getSendWindowStart(currentTime: Date): Date {
  return new Date(currentTime.getTime() - SEND_WINDOW_MS);
}

export function isPossiblySent(result: AttemptResult): boolean {
  return (
    result.status === 'accepted' ||
    (result.status === 'failed' && result.error === 'outcome_unknown')
  );
}

/**
 * Returns the updated delivery, or null when a receipt or this same result was recorded earlier.
 * A result that is recorded after its lease expired replaces `outcome_unknown`.
 */
export function applyAttemptResult(
  delivery: DeliveryAttempt,
  result: AttemptResult,
  finishedAt: Date,
): DeliveryAttempt | null {
  if (delivery.leaseExpiresAt === null && delivery.error !== 'outcome_unknown') return null;

  if (result.status === 'accepted') {
    return markSucceeded({ ...delivery, providerId: result.providerId }, 'sent');
  }
  if (result.status === 'failed') {
    return result.error === 'outcome_unknown'
      ? markFailed(delivery, result.error)
      : retryOrFail(delivery, result.error, finishedAt);
  }

  const unattempted = { ...delivery, attemptCount: delivery.attemptCount - 1 };
  if (result.status === 'blocked') return markFailed(unattempted, result.error);
  return delivery.isMessageCancelled
    ? markFailed(unattempted, 'cancelled')
    : { ...unattempted, state: 'queued', error: null, leaseExpiresAt: null };
}

/** Returns the updated delivery, or null when an earlier receipt has equal or higher precedence. */
export function applyReceipt(
  delivery: DeliveryAttempt,
  status: ReceiptStatus,
  receivedAt: Date,
): DeliveryAttempt | null {
  const previousPrecedence = delivery.receiptStatus
    ? RECEIPT_PRECEDENCE[delivery.receiptStatus]
    : 0;
  if (RECEIPT_PRECEDENCE[status] <= previousPrecedence) return null;

  const updated = { ...delivery, receiptStatus: status };
  if (status === 'accepted') return markSucceeded(updated, 'sent');
  if (status === 'delivered') return markSucceeded(updated, 'delivered');

  // A gateway can report one failure twice: in its reply and in a receipt.
  const isFailureRecorded = delivery.error !== null && delivery.error !== 'outcome_unknown';
  if (isFailureRecorded) return updated;

  const error = status === 'rejected' ? 'gateway_rejected' : 'undelivered';
  const isInSendWindow =
    delivery.attemptedAt !== null && delivery.attemptedAt >= getSendWindowStart(receivedAt);
  return isInSendWindow ? retryOrFail(updated, error, receivedAt) : markFailed(updated, error);
}

function retryOrFail(
  delivery: DeliveryAttempt,
  error: DeliveryError,
  failedAt: Date,
): DeliveryAttempt {
  const failedDelivery = markFailed(delivery, error);
  const canRetry =
    delivery.attemptCount < MAX_ATTEMPT_COUNT &&
    delivery.error !== 'outcome_unknown' &&
    !delivery.isMessageCancelled;
  return canRetry
    ? { ...failedDelivery, state: 'queued', dueAt: new Date(failedAt.getTime() + RETRY_DELAY_MS) }
    : failedDelivery;
}

function markSucceeded(delivery: DeliveryAttempt, state: 'sent' | 'delivered'): DeliveryAttempt {
  return {
    ...delivery,
    state,
    error: null,
    providerId: delivery.providerId ?? delivery.reference,
    sentAt: delivery.attemptedAt,
    leaseExpiresAt: null,
  };
}

function markFailed(delivery: DeliveryAttempt, error: DeliveryError): DeliveryAttempt {
  return { ...delivery, state: 'failed', error, sentAt: null, leaseExpiresAt: null };
}
