export { EditPrayerScreen as default } from '@/features/prayers/edit-prayer-screen';
