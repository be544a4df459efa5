export { PassageScreen as default } from '@/features/reader/passage-screen';
