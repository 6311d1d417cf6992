export { GoalScreen as default } from '@/features/settings/GoalScreen';
