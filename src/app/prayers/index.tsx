export { PrayersScreen as default } from '@/features/prayer/prayers-screen';
