export { AssistantView as default } from '@/components/assistant/AssistantView';
