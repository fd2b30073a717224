export { DoseForm as default } from '@/features/doses/DoseForm';
