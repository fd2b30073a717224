import { acceptWelcome, changeSettings, settingsAfterErasing } from './support/domain';
import { local, World } from './support/world';

test('erasing everything resets the preferences but not the welcome', () => {
  const world = new World();
  expect(world.records.settings).toMatchObject({ acceptedWelcome: false, unitSystem: 'metric' });
  world.at('01-04 09:00').run(acceptWelcome('UTC'));
  world.run(changeSettings({ unitSystem: 'imperial', lastExportAt: world.now.toISOString() }));
  expect(settingsAfterErasing(world.records.settings)).toMatchObject({
    acceptedWelcome: true,
    acceptedAt: local('01-04 09:00').toISOString(),
    unitSystem: 'metric',
    lastExportAt: null,
  });
});
