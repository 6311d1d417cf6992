export { ConnectScreen as default } from '@/features/live/ConnectScreen';
