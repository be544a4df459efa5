export { NewPrayerScreen as default } from '@/features/prayers/new-prayer-screen';
