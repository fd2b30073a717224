import * as domain from './domain';
import type { Command, DoseInput, Records, ScheduleDraft, SupplyDraft } from './domain';
import { doseInput, scheduleDraft, supplyDraft, treatmentDraft } from './drafts';

/** "01-04" is 4 January 2027, a Monday. Full dates pass through. */
export const day = (date: string) => (date.length === 5 ? `2027-${date}` : date);

/** "01-04 08:00" on the local clock, read by the engine and not by the code under test. */
export function local(moment: string): Date {
  const [date, time] = moment.split(' ');
  return new Date(`${day(date)}T${time}`);
}

/** One phone: its records, its clock, and one treatment that calls refer to unless told otherwise. */
export class World {
  records: Records = domain.EMPTY_RECORDS;
  now: Date;
  treatmentId: string;
  private name = 'a';
  private ids = 0;

  constructor(start = '01-04 07:00') {
    this.now = local(start);
    this.treatmentId = this.addTreatment();
  }

  /** Another phone that holds the same records. */
  copy(name = 'b'): World {
    const records = JSON.parse(JSON.stringify(this.records));
    return Object.assign(Object.create(World.prototype), this, { name, records });
  }

  at(moment: string) {
    this.now = local(moment);
    return this;
  }

  get today() {
    return domain.dateOf(this.now);
  }

  /** Runs a command and saves it if accepted. Each takes a millisecond, so no two coincide. */
  attempt(command: Command) {
    const newId = () => `${this.name}${++this.ids}`;
    const outcome = command(this.records, { now: this.now, newId });
    if (outcome.ok) this.records = domain.applyChange(this.records, outcome.change);
    this.now = new Date(this.now.getTime() + 1);
    return outcome;
  }

  run(command: Command) {
    const outcome = this.attempt(command);
    if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome)}`);
    return outcome as Required<domain.Accepted>;
  }

  /** The code with which a command is refused, or null if it is saved. */
  refusal(command: Command) {
    const outcome = this.attempt(command);
    return outcome.ok ? null : outcome.problem.code;
  }

  addTreatment(fields: Partial<domain.TreatmentDraft> = {}) {
    return this.run(domain.addTreatment(treatmentDraft(fields))).id;
  }

  addSchedule(fields: Partial<ScheduleDraft> = {}, answers: domain.ScheduleAnswers = {}) {
    const draft = scheduleDraft(this.treatmentId, { startDate: this.today, ...fields });
    return this.run(domain.saveSchedule(null, draft, answers)).id;
  }

  editSchedule(id: string, fields: Partial<ScheduleDraft>, answers: domain.ScheduleAnswers = {}) {
    return this.run(domain.saveSchedule(id, this.draftOf(id, fields), answers)).id;
  }

  /** A schedule as its form would hand it in, with these fields changed. */
  draftOf(id: string, fields: Partial<ScheduleDraft> = {}): ScheduleDraft {
    const schedule = this.schedule(id);
    return { ...domain.editablePart(schedule, this.today, schedule), ...fields };
  }

  addSupply(quantity: number, fields: Partial<SupplyDraft> = {}) {
    return this.run(domain.addSupply(this.treatmentId, supplyDraft(fields), quantity)).id;
  }

  /** The occurrence at "01-04 08:00". */
  occurrence(moment: string) {
    const [date, time] = moment.split(' ');
    const found = this.agenda(date).occurrences.find((one) => one.time === time);
    if (!found) throw new Error(`Nothing is scheduled at ${moment}`);
    return found;
  }

  take(moment: string, fields: Partial<DoseInput> = {}) {
    return this.run(domain.recordOccurrence(this.occurrence(moment), doseInput(fields))).id;
  }

  skip(moment: string) {
    return this.take(moment, { status: 'skipped' });
  }

  /** Moves the clock to an occurrence and takes it. */
  takeOnTime(moment: string) {
    return this.at(moment).take(moment);
  }

  takeOneOff(fields: Partial<DoseInput> = {}) {
    return this.run(domain.recordOneOff(this.treatmentId, doseInput(fields))).id;
  }

  editDose(id: string, fields: Partial<DoseInput> & { treatmentId?: string }) {
    const { status, amount, unit, site, note } = this.dose(id);
    this.run(domain.editDose(id, { status, amount, unit, site, note, ...fields }));
  }

  /** Returns the undo. */
  deleteDose(id: string, options = { despiteCount: false }) {
    return this.run(domain.deleteDose(id, options)).undo;
  }

  /** The records as they come back from a file. */
  exported(): Records {
    const backup = domain.readBackup(domain.writeBackup(this.records, this.now));
    if ('code' in backup) throw new Error(`Export refused: ${JSON.stringify(backup)}`);
    return backup.records;
  }

  merge(theirs: World | Records) {
    this.run(domain.mergeRecords(theirs instanceof World ? theirs.exported() : theirs));
  }

  schedule(id: string) {
    return domain.findById(this.records.schedules, id)!;
  }

  dose(id: string) {
    return domain.findById(this.records.doses, id)!;
  }

  supply(id = this.records.supplies[0].id) {
    return domain.findById(this.records.supplies, id)!;
  }

  stock(id?: string) {
    return this.supply(id).quantity;
  }

  get history() {
    const treatment = domain.findById(this.records.treatments, this.treatmentId)!;
    return domain.historyOf(this.records, treatment);
  }

  agenda(date = this.today) {
    return domain.agendaFor(this.records, day(date));
  }

  /** A day's rows, such as "08:00 due". */
  rows(date = this.today) {
    return this.agenda(date).occurrences.map((o) => `${o.time} ${domain.statusOf(o, this.now)}`);
  }

  /** A day's times that still ask to be recorded. */
  unrecorded(date = this.today) {
    return this.agenda(date).occurrences.flatMap(({ dose, time }) => (dose ? [] : [time]));
  }

  /** The treatment's rows over some days, each with its amount, such as "01-18 2.5". */
  plan(from: string, to: string) {
    return domain
      .occurrencesBetween(this.history, day(from), day(to))
      .map(({ date, amount }) => `${date.slice(5)} ${amount}`);
  }

  /** The rows above today's, such as "01-11 08:00 overdue". */
  earlier() {
    return domain
      .earlierOccurrences(this.records, this.now)
      .map((o) => `${o.date.slice(5)} ${o.time} ${domain.statusOf(o, this.now)}`);
  }

  /** The first unrecorded occurrence from today on, such as "01-25 08:00". */
  next() {
    const next = domain.nextOnAgenda(this.records, this.today);
    return next && `${next.date.slice(5)} ${next.time}`;
  }

  adherence(days = 365) {
    return domain.adherenceOf(this.history, days, this.now);
  }

  /** Dose reminders on the local clock, such as "01-04 08:00". */
  reminders(capacity = 400) {
    return domain
      .planReminders(this.records, this.now, capacity)
      .reminders.filter(({ kind }) => kind === 'due')
      .map(({ at }) => `${domain.dateOf(at).slice(5)} ${domain.timeOf(at)}`);
  }
}
