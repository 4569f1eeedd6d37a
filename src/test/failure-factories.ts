import type { Delivery, FailureList, MessageFailure } from '@/lib/api/types';

import { buildDelivery } from './factories';

export function buildFailedDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return buildDelivery({
    name: 'Noor Haddad',
    phoneE164: '+14155550199',
    state: 'failed',
    error: 'undelivered',
    attemptCount: 3,
    sentAt: null,
    ...overrides,
  });
}

/** Builds one failed text per entry of `overridesList`. */
export function buildFailureList(...overridesList: Partial<MessageFailure>[]): FailureList {
  const items = overridesList.map((overrides, index) => ({
    messageId: `message-${index}`,
    taskTitle: 'Timesheets',
    deadline: null,
    body: 'Timesheets are due',
    occurrenceAt: buildDelivery().occurrenceAt,
    deliveryCount: 1,
    unconfirmedCount: 0,
    firstRecipient: buildFailedDelivery(),
    ...overrides,
  }));
  const unconfirmedCount = items.reduce((sum, item) => sum + item.unconfirmedCount, 0);
  return { deliveryCount: items.length, unconfirmedCount, messageCount: items.length, items };
}
