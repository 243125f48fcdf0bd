export { RecentlyDeletedScreen as default } from '@/src/screens/projects/RecentlyDeletedScreen';
