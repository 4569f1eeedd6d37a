export { EditGroupScreen as default } from '@/features/groups/editor/group-editor-screen';
