import { dateOf, wallClockOf } from '../calendar';
import { accept, edited, newIdentity, type Command, type Context } from '../change';
import { deletion } from '../deletion';
import { findById } from '../model/records';
import { treatmentDraftSchema, type Treatment, type TreatmentDraft } from '../model/treatment';
import { historyOf } from '../history/history';
import { refuse, refuseInvalid } from '../problems';
import { withAdjustments } from '../supplies/commands';
import { suppliesOf } from '../supplies/levels';

export const addTreatment =
  (draft: TreatmentDraft): Command =>
  (_records, context) => {
    const fields = treatmentDraftSchema.safeParse(draft);
    if (!fields.success) return refuseInvalid(fields.error);
    const treatment: Treatment = {
      ...newIdentity(context),
      ...fields.data,
      status: 'active',
      restoresTo: 'active',
      pauses: [],
    };
    return accept({ treatments: { add: [treatment] } }, { id: treatment.id });
  };

const changeTreatment =
  (id: string, fields: (treatment: Treatment, context: Context) => Partial<Treatment>): Command =>
  (records, context) => {
    const treatment = findById(records.treatments, id);
    if (!treatment) return refuse('notFound');
    const replace = [edited(treatment, fields(treatment, context), context)];
    return accept({ treatments: { replace } }, { id });
  };

/** A new unit relabels no schedule and no dose: each stores its own. */
export function editTreatment(id: string, draft: TreatmentDraft): Command {
  const fields = treatmentDraftSchema.safeParse(draft);
  return fields.success
    ? changeTreatment(id, () => fields.data)
    : () => refuseInvalid(fields.error);
}

/** Undoing it leaves no pause behind, so a dose that was due is due again. */
const halt =
  (id: string, status: 'paused' | 'archived'): Command =>
  (records, context) => {
    const before = findById(records.treatments, id);
    const outcome = changeTreatment(id, (treatment, { now }) => ({
      status,
      restoresTo: treatment.status === 'archived' ? treatment.restoresTo : treatment.status,
      pauses:
        treatment.status === 'active'
          ? [...treatment.pauses, { from: dateOf(now), resumed: null }]
          : treatment.pauses,
    }))(records, context);
    if (!before || !outcome.ok) return outcome;
    const undo = changeTreatment(id, (treatment) =>
      treatment.status === status ? { status: before.status, pauses: before.pauses } : {},
    );
    return { ...outcome, undo };
  };

export const pauseTreatment = (id: string) => halt(id, 'paused');

/** The cycle keeps its dates. */
export const resumeTreatment = (id: string) =>
  changeTreatment(id, ({ pauses }, { now }) => {
    const resumed = { ...wallClockOf(now), at: now.toISOString() };
    return {
      status: 'active',
      pauses: pauses.map((pause) => (pause.resumed ? pause : { ...pause, resumed })),
    };
  });

/** Gives an archived treatment the status that it had. */
export const restoreTreatment =
  (id: string): Command =>
  (records, context) => {
    const treatment = findById(records.treatments, id);
    if (!treatment) return refuse('notFound');
    if (treatment.status !== 'archived') return accept({}, { id });
    const restore = treatment.restoresTo === 'paused' ? pauseTreatment : resumeTreatment;
    return restore(id)(records, context);
  };

export const archiveTreatment = (id: string) => halt(id, 'archived');

/** Deletes the treatment with its schedules, doses and supplies. */
export const deleteTreatment =
  (id: string): Command =>
  (records, context) => {
    const treatment = findById(records.treatments, id);
    if (!treatment) return refuse('notFound');
    const { schedules, doses } = historyOf(records, treatment);
    return deletion(
      {
        treatments: [treatment],
        schedules,
        doses: doses.byTime,
        ...withAdjustments(records, suppliesOf(records, id)),
      },
      context,
    );
  };
