export const log = {
  title: 'Log',
  label: 'Your records',
  segment: 'Kind of record',
  segments: { symptoms: 'Symptoms', metrics: 'Metrics', doses: 'Doses' },
  add: { symptoms: 'Add symptom', metrics: 'Add metric', doses: 'Add dose' },
  emptyTitle: 'Nothing logged yet',
  emptyMessage: 'Use + to add an entry.',
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'It is removed from your log and from Progress.',
  deleted: 'Entry deleted',
} as const;

export const symptoms = {
  editTitle: 'Edit symptom',
  name: 'Symptom name',
  recent: 'Recent symptoms',
  severity: 'Severity',
  severityOf: '{{severity}} of 10',
  lower: 'Lower severity',
  raise: 'Raise severity',
} as const;

export const metrics = {
  editTitle: 'Edit metric',
  type: 'Type',
  types: {
    weight: 'Weight',
    waist: 'Waist',
    hip: 'Hip',
    chest: 'Chest',
    arm: 'Arm',
    thigh: 'Thigh',
    hydration: 'Hydration',
    mood: 'Mood',
    energy: 'Energy',
    sleep: 'Sleep hours',
    bloodPressure: 'Blood pressure',
  },
  scoreRange: '1 to 5',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  pulse: 'Pulse',
  pulseOf: 'Pulse {{pulse}} bpm',
} as const;

export const progress = {
  title: 'Progress',
  label: 'Over time',
  subject: 'Metric or symptom',
  choose: 'Choose',
  range: 'Range',
  perDay: 'Daily totals',
  tooFew: 'Add at least two entries to see a trend',
  stats: { min: 'Min', max: 'Max', average: 'Average', change: 'Change' },
  chart: 'Line chart of {{name}} from {{from}} to {{to}}. {{lines}}',
  chartLine: '{{name}}: {{points}} points, first {{first}}, last {{last}}.',
  adherence: 'Adherence',
  adherenceFormula: 'Taken ÷ (taken + skipped + missed), for scheduled doses in this range.',
  counts: '{{taken}} taken · {{skipped}} skipped · {{missed}} missed',
  nothingToCount: 'Nothing to count in this range',
  countsFrom: 'Misses count from {{date}}, when the schedule was saved',
  noTreatments: 'Adherence appears here once a treatment has a schedule.',
} as const;
