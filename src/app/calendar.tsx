export { CalendarScreen as default } from '@/features/today/calendar-screen';
