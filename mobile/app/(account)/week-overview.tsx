export { WeekOverview as default } from '@/components/week/WeekOverview';
