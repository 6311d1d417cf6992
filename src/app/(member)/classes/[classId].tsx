export { ClassScreen as default } from '@/features/classes/ClassScreen';
