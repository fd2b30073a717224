import {
  addUsualSupply,
  dateOf,
  questionBeforeSaving,
  saveSchedule,
  sequence,
  type Command,
  type Records,
  type ScheduleAnswers,
  type ScheduleDraft,
  type ScheduleQuestion,
} from '@treatment-log/domain';
import { useState } from 'react';

interface Asking {
  draft: ScheduleDraft;
  quantity: number | null;
  answers: ScheduleAnswers;
  question: ScheduleQuestion;
}

/** Saves a schedule once every question that it raises has its answer. */
export function useScheduleSave(records: Records, id: string | null, save: (all: Command) => void) {
  const [asking, setAsking] = useState<Asking | null>(null);

  function attempt(draft: ScheduleDraft, quantity: number | null, answers: ScheduleAnswers = {}) {
    const now = new Date();
    const question = questionBeforeSaving(records, id, draft, answers, now);
    setAsking(question && { draft, quantity, answers, question });
    if (question) return;
    const stock =
      quantity === null ? [] : [addUsualSupply(draft.treatmentId, quantity, dateOf(now))];
    save(sequence(saveSchedule(id, draft, answers), ...stock));
  }
  return {
    attempt,
    /** For the sheet that asks, while a question is open. */
    open: asking && {
      draft: asking.draft,
      question: asking.question,
      saveWith: (answer: ScheduleAnswers) =>
        saveSchedule(id, asking.draft, { ...asking.answers, ...answer }),
      onAnswer: (answer: ScheduleAnswers) =>
        attempt(asking.draft, asking.quantity, { ...asking.answers, ...answer }),
      onClose: () => setAsking(null),
    },
  };
}
