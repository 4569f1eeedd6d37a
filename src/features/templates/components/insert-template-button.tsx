import { useState } from 'react';

import { Divider, EmptyState, PickerSheet, Sheet, Touchable } from '@/components/ui';
import { FieldToolbarButton } from '@/features/messages/components/field-toolbar';
import { QueryFallback } from '@/lib/api/query-fallback';

import { useTemplates } from '../api';
import { searchTemplates } from '../search-templates';
import { TemplateSummary } from './template-summary';

const TITLE = 'Insert template';

export function InsertTemplateButton({ onInsert }: { onInsert: (body: string) => void }) {
  const query = useTemplates();
  const { data: templates } = query;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <FieldToolbarButton
        label={TITLE}
        icon="document-text-outline"
        onPress={() => setIsOpen(true)}
      />
      {templates?.length ? (
        <PickerSheet
          isOpen={isOpen}
          onClose={closeSheet}
          title={TITLE}
          searchLabel="Search templates"
          searchOptions={(search) => searchTemplates(templates, search)}
          getKey={(template) => template.id}
          renderOption={(template) => (
            <>
              <Touchable
                aria-label={`${template.title}, ${template.body}`}
                className="py-3"
                onPress={() => {
                  onInsert(template.body);
                  closeSheet();
                }}
              >
                <TemplateSummary template={template} />
              </Touchable>
              <Divider />
            </>
          )}
        />
      ) : (
        <Sheet isOpen={isOpen} onClose={closeSheet} title={TITLE}>
          {templates ? (
            <EmptyState
              icon="document-text-outline"
              title="No templates yet"
              description="Write a message, then tap Save as template to keep it for next time."
              action={{ label: 'Back to message', variant: 'secondary', onPress: closeSheet }}
              className="py-5"
            />
          ) : (
            <QueryFallback query={query} errorTitle="Couldn’t load templates" />
          )}
        </Sheet>
      )}
    </>
  );
}
