import {
  changeSettings,
  countSupply,
  pauseTreatment,
  resumeTreatment,
  saveMetric,
  saveSymptom,
} from './domain';
import { NO_READING } from './drafts';
import { World } from './world';

/** A phone with something of every kind on it, at 13:00 on 9 January, with a stock of 6. */
export function sampleWorld() {
  const world = new World();
  const [supply, schedule] = [world.addSupply(10), world.addSchedule()];
  world.takeOnTime('01-04 08:00');
  world.at('01-05 09:00').skip('01-05 08:00');
  world.take('01-06 08:00', { site: 'Left thigh', note: 'Ça va 💉\nSecond line' });
  world.at('01-06 10:00').run(pauseTreatment(world.treatmentId));
  world.at('01-08 07:00').run(resumeTreatment(world.treatmentId));
  world.editSchedule(schedule, { times: ['09:00'], amount: 2 });
  world.run(countSupply(supply, 7));
  world.at('01-09 13:00').takeOneOff();
  world.run(saveSymptom(null, { name: 'Nausea', severity: 3, notes: '' }));
  world.run(saveMetric(null, { ...NO_READING, type: 'weight', value: 81.6466266 }));
  world.run(
    saveMetric(null, { ...NO_READING, type: 'bloodPressure', systolic: 120, diastolic: 80 }),
  );
  world.run(changeSettings({ unitSystem: 'imperial' }));
  return world;
}
