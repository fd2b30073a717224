export { MissingRecord as default } from '@/features/common/MissingRecord';
