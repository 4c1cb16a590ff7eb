export { AccountDeletionView as default } from '@/components/profile/AccountDeletionView';
