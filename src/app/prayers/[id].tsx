export { EditPrayerScreen as default } from '@/features/prayer/prayer-editor-screens';
