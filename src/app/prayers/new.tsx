export { NewPrayerScreen as default } from '@/features/prayer/prayer-editor-screens';
