export { BookDownloadsScreen as default } from '@/features/downloads/book-downloads-screen';
