export { ExportScreen as default } from '@/features/dataExport/ExportScreen';
