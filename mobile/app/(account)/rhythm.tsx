export { RhythmView as default } from '@/components/rhythm/RhythmView';
