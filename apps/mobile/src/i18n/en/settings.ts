export const welcome = {
  purpose: 'Keep your treatment schedules, doses, supplies and progress in one private place.',
  educational: 'Educational only',
  private: 'Private by design',
  adult: 'I am 18 or older',
  continue: 'Continue',
};

export const settings = {
  title: 'Settings',
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  data: 'Your data',
  about: 'About',
  noCloud: 'Records are in no cloud backup, so an export is your only copy.',
  erase: 'Delete all data',
  eraseCaption: 'Every record and reminder on this device',
  eraseMessage:
    'This removes every treatment, dose, supply, symptom and metric from this device, and cancels all reminders. Files that you exported elsewhere are not affected.',
  eraseLabel: 'Type {{word}} to confirm',
  erased: 'All data deleted',
};
