import { startWithHistory } from './history';
import { expect, test } from './user';

/** Runs in the page. Scrolls far down the log and, before the scroll has ended, leaves it. */
async function scrollAndLeave(list, leaveBy) {
  const frame = () => new Promise(requestAnimationFrame);
  while (list.scrollTop < 8000) {
    list.scrollTop += 300;
    await frame();
  }
  list.scrollTop += 1;
  await frame();
  [...document.querySelectorAll(leaveBy)].at(-1).click();
}

const WAYS_OUT = [
  { way: 'opening a row', leaveBy: '[aria-label^="Insulin, "]', back: ['Back', 'button'] },
  { way: 'changing tab', leaveBy: '[role="tab"][aria-label="Tools"]', back: ['Log', 'tab'] },
];

for (const { way, leaveBy, back } of WAYS_OUT) {
  test(`the log keeps its place after ${way} straight after a long scroll`, async ({
    page,
    user,
  }) => {
    await startWithHistory(user);
    await user.tab('Log');
    await user.choose('Doses');
    const list = page.getByTestId('log');
    await list.evaluate(scrollAndLeave, leaveBy);
    await expect(list).toBeHidden();
    await page.waitForTimeout(500);

    await user.press(...back);
    await page.waitForTimeout(500);
    const inView = await list
      .getByRole('button')
      .evaluateAll(
        (rows) =>
          rows
            .map((row) => row.getBoundingClientRect())
            .filter(({ top, bottom }) => top > 0 && bottom < innerHeight).length,
      );
    expect(inView).toBeGreaterThan(3);
    expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(7000);
  });
}
