export { HistoryScreen as default } from '@/features/reader/history-screen';
