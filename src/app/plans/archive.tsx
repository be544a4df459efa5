export { ArchiveScreen as default } from '@/features/plans/archive-screen';
