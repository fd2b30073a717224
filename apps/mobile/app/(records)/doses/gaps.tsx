export { GapsPage as default } from '@/features/gaps/GapsPage';
