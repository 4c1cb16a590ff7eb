export { BudgetView as default } from '@/components/prices/BudgetView';
