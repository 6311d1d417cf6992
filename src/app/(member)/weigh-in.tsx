export { WeighInScreen as default } from '@/features/body/WeighInScreen';
