export { DeckScreen as default } from '@/features/memory/deck-screen';
