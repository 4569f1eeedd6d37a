export { HomeScreen as default } from '@/features/messages/list/home-screen';
