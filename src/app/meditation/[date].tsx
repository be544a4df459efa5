export { MeditationScreen as default } from '@/features/today/meditation-screen';
