import { useMemo, useState } from 'react';

import { Banner, CardSegment, EmptyState, List, SectionHeader, TextButton } from '@/components/ui';
import { formatCount } from '@/lib/text';

import { openSpreadsheet } from '../open-spreadsheet';
import type { RestorePreview } from '../types';
import { buildPreviewItems, isCardRow, type PreviewItem } from './preview-items';
import { ChangeRow, RejectionRow } from './preview-rows';
import { PreviewSummary } from './preview-summary';

export function PreviewList({ preview }: { preview: RestorePreview }) {
  const [areRejectionsExpanded, setAreRejectionsExpanded] = useState(false);
  const items = useMemo(
    () => buildPreviewItems(preview, areRejectionsExpanded),
    [preview, areRejectionsExpanded],
  );
  const openButtonProps = {
    label: 'Open spreadsheet',
    onPress: () => openSpreadsheet(preview.spreadsheetUrl),
  };

  function renderContent(item: PreviewItem) {
    switch (item.type) {
      case 'rejectionsHeader':
        return <SectionHeader title="Rejected" action={<TextButton {...openButtonProps} />} />;
      case 'changesHeader':
        return <SectionHeader title="Changes" />;
      case 'rejection':
        return <RejectionRow rejection={item.rejection} />;
      case 'change':
        return <ChangeRow change={item.change} />;
      case 'showAllRejections':
        return (
          <TextButton
            label={`Show all ${formatCount(preview.rejections.length, 'rejected row')}`}
            onPress={() => setAreRejectionsExpanded(true)}
          />
        );
    }
  }

  return (
    <List
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) =>
        isCardRow(item) ? (
          <CardSegment isFirst={!isCardRow(items[index - 1])} isLast={!isCardRow(items[index + 1])}>
            {renderContent(item)}
          </CardSegment>
        ) : (
          renderContent(item)
        )
      }
      ListHeaderComponent={
        <>
          <MissingPartsBanner parts={preview.missingParts} />
          {items.length > 0 && <PreviewSummary preview={preview} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing to restore"
          description="Your spreadsheet has no new or edited rows. Deleting a row there never deletes anything here."
          action={{ ...openButtonProps, variant: 'accent' }}
          className={preview.missingParts.length > 0 ? 'py-2' : 'pt-24'}
        />
      }
    />
  );
}

/** Shown first, because edits under a renamed tab or column are not restored. */
function MissingPartsBanner({ parts }: { parts: RestorePreview['missingParts'] }) {
  if (parts.length === 0) {
    return null;
  }
  const names = parts.map(({ tab, column }) =>
    column ? `the ${column} column of ${tab}` : `the ${tab} tab`,
  );

  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title="Not found in the spreadsheet"
      description={`Nothing is restored from ${names.join(', or ')}.`}
      className="mt-1 mb-2"
    />
  );
}
