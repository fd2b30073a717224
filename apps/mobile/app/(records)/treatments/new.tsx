export { TreatmentForm as default } from '@/features/treatments/TreatmentForm';
