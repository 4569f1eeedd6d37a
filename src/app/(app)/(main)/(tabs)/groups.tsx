export { GroupsScreen as default } from '@/features/groups/list/groups-screen';
