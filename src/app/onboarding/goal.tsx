export { GoalStep as default } from '@/features/onboarding/ProfileSteps';
