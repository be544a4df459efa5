export { PropheciesScreen as default } from '@/features/topics/prophecies-screen';
