export { WeekView as default } from '@/components/week/WeekView';
