import { NOTHING_HELD } from '../../dev/tv/tvState';

import { expect, test } from './support';
import { playLayout } from './support/controller';
import { getButton } from './support/locators';
import { getToasts } from './support/simulator';

test.describe('after a render error while A is held', () => {
  test.beforeEach(async ({ page, phone, touchScreen }) => {
    await playLayout(phone, 'Classic');
    await touchScreen.press(phone.getControl('A'));
    await phone.expectTvState({ buttons: ['A'] });

    // The Controller calls isInForeground in every render, and new insets cause one.
    const restoreActivity = await page.evaluateHandle(() => {
      const { activity } = window.simulator;
      const { isInForeground } = activity;
      activity.isInForeground = () => {
        throw new Error('simulated render error');
      };
      return () => Object.assign(activity, { isInForeground });
    });
    await phone.setSafeAreaInsets({ left: 48 });
    await page.getByText('Something went wrong').waitFor();
    await restoreActivity.evaluate((restore) => void restore());
  });

  test('the TV holds nothing', async ({ phone }) => {
    await phone.expectTvState(NOTHING_HELD);
  });

  test('Restart returns to Home on the same link', async ({ page, touchScreen }) => {
    await touchScreen.liftAll();

    await getButton(page, 'Restart').click();

    await expect(getButton(page, 'Start')).toBeVisible();
    expect(await getToasts(page)).toEqual(['Connected to Living Room TV']);
  });
});
