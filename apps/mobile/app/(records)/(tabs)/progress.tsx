export { ProgressTab as default } from '@/features/progress/ProgressTab';
