import type { Delivery } from '@/lib/api/types';
import { createDateFormatter } from '@/lib/dates';
import { buildDelivery, buildOccurrence } from '@/test/factories';
import { buildFailedDelivery } from '@/test/failure-factories';

import { formatDeliveryCounts, getDeliveryStatus } from './delivery-status';

const occurrenceAt = '2027-01-08T09:00:00Z';
const formatter = createDateFormatter({
  timeZone: 'UTC',
  is24Hour: false,
  currentTime: new Date(occurrenceAt),
});

it.each<[Partial<Delivery>, string, string]>([
  [{ state: 'delivered', sentAt: '2027-01-08T09:00:05Z' }, 'Delivered', '9:00:05 AM'],
  [{ state: 'sent', sentAt: '2027-01-09T08:00:00Z' }, 'Sent', 'Jan 9, 8:00:00 AM'],
  [{ state: 'queued' }, 'Sending', 'Going out now'],
  [
    { state: 'queued', nextAttemptAt: '2027-01-08T09:01:00Z' },
    'Waiting',
    'Goes out around 9:01 AM',
  ],
  [
    { state: 'queued', error: 'undelivered', nextAttemptAt: '2027-01-08T09:05:00Z' },
    'Retrying',
    'Phone not reachable · retrying at 9:05 AM',
  ],
  [
    { state: 'failed', error: 'undelivered', attemptCount: 3 },
    'Failed',
    'Phone not reachable · 3 tries',
  ],
  [{ state: 'failed', error: 'opted_out', attemptCount: 0 }, 'Failed', 'They replied STOP'],
  [{ state: 'failed', error: 'outcome_unknown' }, 'Not confirmed', 'It may have arrived'],
  [{ state: 'failed', error: 'cancelled' }, 'Not sent', 'You cancelled it'],
])('describes %j as %s', (overrides, label, caption) => {
  const status = getDeliveryStatus(buildDelivery({ occurrenceAt, ...overrides }), formatter);

  expect(status).toMatchObject({ badge: { label }, caption });
});

it('counts unconfirmed and cancelled deliveries apart from failed ones', () => {
  const errors = ['undelivered', 'outcome_unknown', 'cancelled'] as const;
  const deliveries = [buildDelivery(), ...errors.map((error) => buildFailedDelivery({ error }))];

  const text = formatDeliveryCounts(buildOccurrence({ deliveries }));

  expect(text).toBe('1 delivered · 1 failed · 1 not confirmed · 1 not sent');
});
