import type { SymptomEntry } from '../model/symptom';
import { foldName } from '../names';

/** Each symptom once, most recent first, spelled as it last was. */
export function symptomNames(symptoms: readonly SymptomEntry[]): string[] {
  const spellings = new Set(symptoms.map(({ name }) => name).reverse());
  const names = new Map<string, string>();
  for (const name of spellings) if (!names.has(foldName(name))) names.set(foldName(name), name);
  return [...names.values()];
}
