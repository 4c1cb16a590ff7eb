export { ShoppingView as default } from '@/components/shopping/ShoppingView';
