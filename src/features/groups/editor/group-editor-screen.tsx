import { useLocalSearchParams } from 'expo-router';

import { EditorFallbackScreen } from '@/features/messages/editor/editor-fallback-screen';
import { useFirstDefined } from '@/lib/use-first-defined';

import { useGroup } from '../api';
import { GroupForm } from './group-form';

export function NewGroupScreen() {
  return <GroupForm />;
}

export function EditGroupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroup(id);
  const initialGroup = useFirstDefined(query.data);

  if (!initialGroup) {
    return <EditorFallbackScreen title="Edit group" query={query} />;
  }
  return <GroupForm group={query.data} isDeleted={!query.data} />;
}
