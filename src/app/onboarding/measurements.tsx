export { MeasurementsStep as default } from '@/features/onboarding/ProfileSteps';
