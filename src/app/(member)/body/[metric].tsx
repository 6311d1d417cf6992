export { MetricScreen as default } from '@/features/body/MetricScreen';
