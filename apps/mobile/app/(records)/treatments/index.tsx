export { TreatmentList as default } from '@/features/treatments/TreatmentList';
