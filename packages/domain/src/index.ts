// What the app uses, and no more. The domain's own tests import from test/support/domain.ts.
export { applyChange } from './apply-change';
export { BACKUP_LIMIT_MB, workOutBackup, writeBackup, type Backup } from './backup/backup-file';
export {
  costsAnything,
  SHOWN_KINDS,
  workOutEffect,
  type ImportEffect,
  type KindEffect,
  type ShownKind,
} from './backup/import-effect';
export { previewMerge, type MergeChoices, type MergePreview } from './backup/merge-preview';
export { hasNoRecords, mergeRecords } from './backup/merge-records';
export { endEarlierOf, newOverlaps, type NewOverlap } from './backup/overlaps';
export { checkBackup, readBackup, type BackupFault } from './backup/read-backup';
export type { RecordPlace } from './backup/record-place';
export { replaceRecords } from './backup/replace';
export { takeBack } from './backup/take-back';
export {
  dateOf,
  datesBetween,
  DAY_MS,
  daysBetween,
  earlierOf,
  HOUR_MS,
  instantOf,
  laterOf,
  MINUTE_MS,
  noonOf,
  shiftDate,
  shiftMonths,
  timeOf,
  wallClockOf,
  weekdayOf,
  type LocalDate,
  type LocalTime,
  type WallClock,
} from './calendar';
export { accept, type Accepted, type Command, type Outcome } from './change';
export { correctClock, isClockInDoubt } from './clock/correct-clock';
export { onTrueClock } from './clock/on-true-clock';
export { CONCENTRATION_UNITS, concentrationIn, concentrationUnitNamed } from './concentration';
export { assignDose, editAsDoseOf } from './doses/assign-dose';
export {
  doseUnitsFor,
  likelyTimeOf,
  needsTimeChosen,
  oneOffAmount,
  oneOffTime,
  takesSites,
} from './doses/defaults';
export { deleteDose } from './doses/delete-dose';
export { editDose } from './doses/edit-dose';
export { fillableBetween, leaveUnrecorded } from './doses/gaps';
export { closeDoseTo, occurrenceToOffer } from './doses/guards';
export { asScheduled, recordMany, recordOccurrence, recordOneOff } from './doses/record';
export { nearerOpenDose, whichDoses } from './doses/which-dose';
export { isTakingSkipped } from './doses/write-dose';
export {
  clockOf,
  doseTimeProblem,
  earliestDoseTime,
  futureProblem,
  instantOnClock,
  isFromElsewhere,
  type EntryTime,
} from './entry-time';
export { GUIDE_CATEGORIES, guideSchema, needsRedBadge, type Guide } from './guides/guides';
export { historiesOf, historyOf, type TreatmentHistory } from './history/history';
export {
  dosesOfTreatment,
  lastTakenDose,
  recentDoses,
  sitesLastUsed,
  totalsOfLastDay,
} from './history/lookups';
export { deleteEntry, saveMetric, saveSymptom } from './journal/commands';
export { displayUnit, rangeProblem, type ShownUnit } from './journal/metric-units';
export { symptomNames } from './journal/symptom-names';
export { DOSE_STATUSES, type DoseEntry } from './model/dose';
export {
  amountSchema,
  COMMON_DOSE_UNITS,
  dateSchema,
  DOSE_UNITS,
  LIMITS,
  nameSchema,
  noteSchema,
  timeSchema,
  unitNameSchema,
  wallClockSchema,
  type DoseUnit,
} from './model/fields';
export {
  METRIC_RANGES,
  METRIC_TYPES,
  PRESSURE_RANGES,
  pressureProblem,
  storedUnitOf,
  type MetricEntry,
  type MetricRange,
  type MetricType,
} from './model/metric';
export {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  findById,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordOf,
  type Records,
} from './model/records';
export {
  chosenWeekdaysSchema,
  dayCountSchema,
  endDateProblem,
  intervalDaysSchema,
  intervalMonthsSchema,
  PATTERNS,
  stepDateProblem,
  timesSchema,
  type Amounts,
  type Pattern,
  type Regimen,
  type Schedule,
  type ScheduleDraft,
} from './model/schedule';
export {
  DEFAULT_SETTINGS,
  REMINDER_INTERVALS,
  settingsSchema,
  UNIT_SYSTEMS,
  type Settings,
  type UnitSystem,
} from './model/settings';
export {
  openedOnProblem,
  perDoseUseSchema,
  positiveQuantitySchema,
  typedQuantitySchema,
  useWithinDaysSchema,
  type SupplyAdjustment,
  type SupplyItem,
  type UseRate,
} from './model/supply';
export { symptomSchema, type SymptomEntry } from './model/symptom';
export {
  concentrationSchema,
  TREATMENT_FORMS,
  type Treatment,
  type TreatmentDraft,
} from './model/treatment';
export { foldName } from './names';
export {
  agendaFor,
  agendaOf,
  byTimeOfDay,
  markOf,
  nextOnAgenda,
  occurrencesOfAll,
  tallyOf,
  type DayAgenda,
  type DayMark,
} from './occurrences/agenda';
export { earlierOccurrences, gapsOf } from './occurrences/earlier';
export { amountBefore } from './occurrences/neighbours';
export {
  isOpen,
  LOOKAHEAD_DAYS,
  Occurrence,
  statusOf,
  type OccurrenceStatus,
} from './occurrences/occurrences';
export {
  findOccurrence,
  isRecordable,
  nextUnrecorded,
  occurrenceCoveredBy,
  occurrencesBetween,
} from './occurrences/search';
export { amountAtTime, fromDate } from './patterns/amounts';
export { frequencyOf } from './patterns/pattern';
export { keyOf, type OccurrenceRef } from './patterns/slots';
export { datesFrom, firstOf, hasEnded, nextDateOf } from './patterns/versions';
export { checkWith, type Problem } from './problems';
export { adherenceOf } from './progress/adherence';
export {
  summarise,
  TREND_RANGES,
  subjectToShow,
  trendOf,
  trendShortfall,
  type Trend,
  type TrendLine,
  type TrendSubject,
} from './progress/trend';
export {
  cameLate,
  needsSheet,
  occurrencesOfReminder,
  snoozeDoses,
  type Arrival,
} from './reminders/answer';
export { planReminders } from './reminders/plan';
export {
  hasRemindersOn,
  readReminder,
  remainderOf,
  reminderId,
  type Reminder,
} from './reminders/reminder';
export { acknowledgeEnd, coursesJustEnded } from './schedules/course-end';
export {
  deleteSchedule,
  endSchedule,
  isRunning,
  schedulesReplacedBy,
} from './schedules/end-schedule';
export { countFromDose, movesOnOffer, type Move } from './schedules/move';
export { previewSchedule, type SchedulePreview } from './schedules/preview';
export { changeoverAt, questionBeforeSaving, type ScheduleQuestion } from './schedules/questions';
export { editablePart, firstStepAfter } from './schedules/revise';
export { saveSchedule, type ScheduleAnswers } from './schedules/save-schedule';
export { hasRunBy } from './schedules/span';
export { sequence, tryOut } from './sequence';
export { acceptWelcome, changeSettings, settingsAfterErasing } from './settings/commands';
export { EXPORT_DUE_DAYS, isExportDue } from './settings/export-due';
export { compareText, groupBy, sharedRunLength, sharedStart } from './sorted';
export { countSupply, fullQuantityOf, openNewOne, restockSupply } from './supplies/adjust';
export { addSupply, deleteSupply, editSupply } from './supplies/commands';
export {
  addUsualSupply,
  expectedDoses,
  isPackUnit,
  offeredRate,
  offeredThreshold,
  SPARE_UNITS,
  spareUnitFor,
  supplyUnitsFor,
  takeOfferedThreshold,
  usualDose,
  usualThreshold,
  usualUse,
} from './supplies/defaults';
export { forecastOf, wholeDays, type Forecast } from './supplies/forecast';
export { ledgerOf, type LedgerLine } from './supplies/ledger';
export {
  isOneContainer,
  lastUsableDay,
  sparesFor,
  stockLevel,
  suppliesHeldByCount,
  suppliesOf,
  suppliesTooLowFor,
  type TreatmentDose,
} from './supplies/levels';
export {
  doseUnitNamed,
  impliedRate,
  isSameUnit,
  ONE_A_DOSE,
  rateCorrection,
  spellsUnit,
  stockNeeded,
} from './supplies/rate';
export { dosesThatFellShort } from './supplies/shortfalls';
export { lowSupplies, neededNearUseBy, suppliesNearUseBy } from './supplies/warnings';
export { bodyMassIndex, heightOf, parseBodySize, parseFeet, parseInches } from './tools/body-mass';
export {
  concentrationOf,
  convertUnit,
  parseCalculatorInput,
  roundResult,
  volumeFor,
  type OperandParser,
} from './tools/calculators';
export {
  addTreatment,
  archiveTreatment,
  deleteTreatment,
  editTreatment,
  pauseTreatment,
  restoreTreatment,
  resumeTreatment,
} from './treatments/commands';
export { wantsSchedule } from './treatments/wants-schedule';
export { parseTypedNumber, typedNumberSchema, writeNumber, type DecimalMark } from './typed-number';
export { convertDose, exact, roundTo, UNIT_PAIRS, type DoseAmount } from './units';
export { FORMAT_VERSION, upgradeRecord } from './upgrade';
export { mapInSteps, stretch, type Work } from './work';
