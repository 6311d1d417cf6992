export { WeightEntryScreen as default } from '@/features/body/WeightEntryScreen';
