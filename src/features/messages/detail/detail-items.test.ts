import type { Occurrence } from '@/lib/api/types';
import { buildDelivery, buildMessage, buildOccurrence, buildUser } from '@/test/factories';
import { buildFailedDelivery } from '@/test/failure-factories';

import { buildDetailItems, type SectionModes } from './detail-items';

function buildItems(
  occurrences: Occurrence[],
  modes: SectionModes = {},
  message = buildMessage({ repeat: 'daily' }),
) {
  return buildDetailItems({ message, sender: buildUser(), occurrences, modes, hasResend: false });
}

function listDeliveryNames(occurrences: Occurrence[], modes?: SectionModes) {
  return buildItems(occurrences, modes).flatMap((item) =>
    item.type === 'delivery' ? item.delivery.name : [],
  );
}

it('lists failures, then retries, then the rest', () => {
  const deliveries = [
    buildDelivery({ name: 'Delivered' }),
    buildFailedDelivery({ name: 'Cancelled', error: 'cancelled' }),
    buildFailedDelivery({ name: 'Retrying', state: 'queued' }),
    buildFailedDelivery({ name: 'Failed' }),
  ];

  const names = listDeliveryNames([buildOccurrence({ deliveries })]);

  expect(names).toEqual(['Failed', 'Retrying', 'Delivered', 'Cancelled']);
});

it.each([
  { failedCount: 0, mode: 'preview', expectedRowCount: 3 },
  { failedCount: 7, mode: 'preview', expectedRowCount: 7 },
  { failedCount: 200, mode: 'preview', expectedRowCount: 10 },
  { failedCount: 0, mode: 'full', expectedRowCount: 200 },
] as const)(
  'shows $expectedRowCount of 200 deliveries in $mode mode when $failedCount failed',
  ({ failedCount, mode, expectedRowCount }) => {
    const deliveries = Array.from({ length: 200 }, (_, index) =>
      index < failedCount ? buildFailedDelivery() : buildDelivery(),
    );
    const occurrence = buildOccurrence({ deliveries });

    const names = listDeliveryNames([occurrence], { [occurrence.occurrenceAt]: mode });

    expect(names).toHaveLength(expectedRowCount);
  },
);

it('lists every delivery of a one-off', () => {
  const deliveries = Array.from({ length: 200 }, () => buildDelivery());

  const items = buildItems([buildOccurrence({ deliveries })], {}, buildMessage({ state: 'sent' }));

  expect(items.filter(({ type }) => type === 'delivery')).toHaveLength(200);
});

it.each([
  ['shows an occurrence’s own text after an edit', { body: 'Edited' }, true],
  ['omits an occurrence’s text while it is the current one', {}, false],
])('%s', (_description, overrides, isExpected) => {
  const items = buildItems(
    [buildOccurrence()],
    {},
    buildMessage({ repeat: 'daily', ...overrides }),
  );

  expect(items.some(({ type }) => type === 'formerText')).toBe(isExpected);
});

it('expands only those earlier occurrences that have a failure', () => {
  const deliveries = [
    buildDelivery({ name: 'Latest' }),
    buildDelivery({ name: 'Earlier' }),
    buildFailedDelivery({ name: 'Failed' }),
  ];

  const names = listDeliveryNames(
    deliveries.map((delivery) => buildOccurrence({ deliveries: [delivery] })),
  );

  expect(names).toEqual(['Latest', 'Failed']);
});

it.each([
  ['lists the recipients before the first occurrence', [], 'recipientsHeader'],
  [
    'lists the recipients when they have changed since',
    [buildOccurrence({ deliveries: [buildFailedDelivery()] })],
    'recipientsHeader',
  ],
  [
    'omits the recipients when the latest occurrence lists them',
    [buildOccurrence()],
    'occurrenceHeader',
  ],
])('%s', (_description, occurrences, expectedFirstType) => {
  expect(buildItems(occurrences)[0]?.type).toBe(expectedFirstType);
});
