export { FinishStep as default } from '@/features/onboarding/FinishStep';
