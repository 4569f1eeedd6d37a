export { NewGroupScreen as default } from '@/features/groups/editor/group-editor-screen';
