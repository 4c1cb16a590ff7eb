export { RhythmView as default } from '@/components/profile/RhythmView';
