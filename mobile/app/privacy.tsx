export { PrivacyView as default } from '@/components/profile/PrivacyView';
