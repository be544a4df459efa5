export { PrayersScreen as default } from '@/features/prayers/prayers-screen';
