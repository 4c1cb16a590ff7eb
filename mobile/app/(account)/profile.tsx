export { ProfileView as default } from '@/components/profile/ProfileView';
