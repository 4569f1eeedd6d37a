import { useLocalSearchParams } from 'expo-router';

import { useGroup } from '@/features/groups/api';
import { useDateFormatter } from '@/features/profile/use-profile';
import { useTemplate } from '@/features/templates/api';
import { useFirstDefined } from '@/lib/use-first-defined';

import { useMessage } from '../api';
import { EditorFallbackScreen } from './editor-fallback-screen';
import { createDuplicateDraft, createNewDraft } from './message-draft';
import { MessageForm } from './message-form';

const TITLE = 'New message';

type PrefillParams = { groupId?: string; templateId?: string; duplicateOf?: string };

export function NewMessageScreen() {
  const { groupId, templateId, duplicateOf } = useLocalSearchParams<PrefillParams>();
  const { currentTime, timeZone } = useDateFormatter();
  const groupQuery = useGroup(groupId);
  const templateQuery = useTemplate(templateId);
  const messageQuery = useMessage(duplicateOf);
  const unavailableQuery = [groupQuery, templateQuery, messageQuery].find(
    (query) => query.isLoading || query.error,
  );
  const draft = messageQuery.data
    ? createDuplicateDraft(messageQuery.data, currentTime, timeZone)
    : createNewDraft({ group: groupQuery.data, template: templateQuery.data });
  const initialDraft = useFirstDefined(unavailableQuery ? undefined : draft);

  if (!initialDraft) {
    return <EditorFallbackScreen title={TITLE} query={unavailableQuery ?? messageQuery} />;
  }
  return (
    <MessageForm
      title={TITLE}
      submitLabel="Schedule"
      initialDraft={initialDraft}
      sourceMessage={messageQuery.data}
    />
  );
}
