export { ExploreView as default } from '@/components/explore/ExploreView';
