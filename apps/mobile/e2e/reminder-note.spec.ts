import { expect, test } from './user';

const NOTE = 'Reminders need the phone app';

test('the note on reminders stays dismissed from Today, and stays in Settings', async ({
  user,
}) => {
  await user.start();
  await user.addTreatment('Semaglutide');
  await user.addSchedule('0.25');
  await user.reopen();
  await user.press(`Dismiss, ${NOTE}`);
  await expect(user.text(NOTE)).toBeHidden();

  await user.reopen();
  await expect(user.rows).toHaveCount(1);
  await expect(user.text(NOTE)).toBeHidden();
  await user.press('Settings');
  await user.sees(NOTE);
});
