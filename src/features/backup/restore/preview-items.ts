import type { RestoreChange, RestorePreview, RestoreRejection } from '../types';

/** Thousands of rejections would otherwise put the changes out of reach. */
const COLLAPSED_REJECTION_COUNT = 5;

export type PreviewItem =
  | { type: 'rejectionsHeader' | 'changesHeader' | 'showAllRejections' }
  | { type: 'rejection'; rejection: RestoreRejection }
  | { type: 'change'; change: RestoreChange };

/** Lists the rejections, then the changes with a warning, then the other changes. */
export function buildPreviewItems(
  { rejections, changes }: RestorePreview,
  areRejectionsExpanded: boolean,
): PreviewItem[] {
  const isTruncated =
    !areRejectionsExpanded && changes.length > 0 && rejections.length > COLLAPSED_REJECTION_COUNT;
  const visibleRejections = isTruncated
    ? rejections.slice(0, COLLAPSED_REJECTION_COUNT)
    : rejections;
  const orderedChanges = [
    ...changes.filter((change) => change.warning),
    ...changes.filter((change) => !change.warning),
  ];

  const sections: PreviewItem[][] = [
    rejections.length > 0 ? [{ type: 'rejectionsHeader' }] : [],
    visibleRejections.map((rejection) => ({ type: 'rejection', rejection })),
    isTruncated ? [{ type: 'showAllRejections' }] : [],
    changes.length > 0 ? [{ type: 'changesHeader' }] : [],
    orderedChanges.map((change) => ({ type: 'change', change })),
  ];
  return sections.flat();
}

export function isCardRow(item: PreviewItem | undefined): boolean {
  return item !== undefined && item.type !== 'rejectionsHeader' && item.type !== 'changesHeader';
}
