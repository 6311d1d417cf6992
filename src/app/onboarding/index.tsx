export { IdentityStep as default } from '@/features/onboarding/ProfileSteps';
