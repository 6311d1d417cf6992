export { BackupScreen as default } from '@/features/settings/BackupScreen';
