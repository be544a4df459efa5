export { NewNoteScreen as default } from '@/features/notes/new-note-screen';
