export { EditNoteScreen as default } from '@/features/notes/edit-note-screen';
