export { FavouritesView as default } from '@/components/explore/FavouritesView';
