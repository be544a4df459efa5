export { BibleScreen as default } from '@/features/reader/bible-screen';
