export { TimetableImportScreen as default } from '@/components/import/TimetableImportScreen';
