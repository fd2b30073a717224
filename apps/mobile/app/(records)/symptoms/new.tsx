import { SymptomForm } from '@/features/symptoms/SymptomForm';

export default function NewSymptomRoute() {
  return <SymptomForm />;
}
