export { HouseholdView as default } from '@/components/household/HouseholdView';
