import { useLocalSearchParams } from 'expo-router';

import { useFirstDefined } from '@/lib/use-first-defined';

import { useMessage } from '../api';
import { hasEditableOccurrence } from './edit-rules';
import { EditorFallbackScreen } from './editor-fallback-screen';
import { createEditDraft } from './message-draft';
import { MessageForm } from './message-form';
import { NotEditableBanner } from './not-editable-banner';

const TITLE = 'Edit message';

export function EditMessageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);
  const { data: message } = query;
  const initialMessage = useFirstDefined(message);

  if (!initialMessage) {
    return <EditorFallbackScreen title={TITLE} query={query} />;
  }

  const editedMessage = message && hasEditableOccurrence(message) ? message : undefined;
  return (
    <MessageForm
      title={TITLE}
      submitLabel={editedMessage ? 'Save' : 'Schedule as new'}
      initialDraft={createEditDraft(initialMessage)}
      editedMessage={editedMessage}
      sourceMessage={message}
      banner={message?.state !== 'scheduled' && <NotEditableBanner message={message} />}
    />
  );
}
