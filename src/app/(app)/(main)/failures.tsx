export { FailuresScreen as default } from '@/features/messages/list/failures-screen';
