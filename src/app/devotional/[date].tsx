export { DevotionalScreen as default } from '@/features/today/devotional-screen';
