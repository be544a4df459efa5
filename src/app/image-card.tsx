export { ImageCardScreen as default } from '@/features/image-card/image-card-screen';
