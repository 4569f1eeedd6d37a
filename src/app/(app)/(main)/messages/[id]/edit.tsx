export { EditMessageScreen as default } from '@/features/messages/editor/edit-message-screen';
