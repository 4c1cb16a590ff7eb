export { OnboardingView as default } from '@/components/profile/OnboardingView';
