export { WelcomeView as default } from '@/components/welcome/WelcomeView';
