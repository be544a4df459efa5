export { ContentsScreen as default } from '@/features/reader/contents-screen';
