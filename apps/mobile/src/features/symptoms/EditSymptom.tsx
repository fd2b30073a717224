import { MissingRecord } from '@/features/common/MissingRecord';
import { useRecord } from '@/hooks/use-records';

import { SymptomForm } from './SymptomForm';

interface EditSymptomProps {
  id: string;
}

export function EditSymptom({ id }: EditSymptomProps) {
  const entry = useRecord('symptoms', id);
  return entry ? <SymptomForm key={id} entry={entry} /> : <MissingRecord />;
}
