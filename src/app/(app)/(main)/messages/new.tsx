export { NewMessageScreen as default } from '@/features/messages/editor/new-message-screen';
