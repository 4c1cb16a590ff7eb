export { TastesView as default } from '@/components/profile/TastesView';
