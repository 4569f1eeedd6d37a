import { TZDate } from '@date-fns/tz';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { addDays, set } from 'date-fns';

import { type Account, createAccount, PROFILE, TIME_ZONE } from './account';
import { signIn } from './actions';

type Sms = { to: string; body: string; sentAt: string };

type Fixtures = {
  /** A new user who has not finished Profile setup. */
  newAccount: Account;
  /** The same user with PROFILE saved. */
  account: Account;
  /** Each test starts at 10:00 on a new day. `advanceTo` moves the server's and browser's clocks. */
  clock: { startTime: Date; advanceTo: (instant: Date) => Promise<void> };
  /** Opens the app, signs in as `account` and waits for Home. */
  openHome: () => Promise<void>;
  /** Lists the texts that were sent to `phoneE164` during this test, oldest first. */
  listSms: (phoneE164: string) => Promise<Sms[]>;
  page: Page;
};

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provideFixture(page);
    expect(pageErrors).toEqual([]);
  },

  newAccount: async ({ playwright }, provideFixture) => {
    const account = await createAccount(playwright.request);
    await provideFixture(account);
    await account.dispose();
  },

  account: async ({ newAccount }, provideFixture) => {
    await newAccount.patch('/me', PROFILE);
    await provideFixture(newAccount);
  },

  clock: [
    async ({ context, newAccount }, provideFixture) => {
      async function advanceTo(instant: Date) {
        await newAccount.post('/dev/clock', { currentTime: new Date(instant).toISOString() });
        await context.clock.setSystemTime(instant);
      }

      const { currentTime } = await newAccount.get('/dev/clock');
      const nextDay = addDays(new TZDate(String(currentTime), TIME_ZONE), 1);
      const startTime = new Date(
        set(nextDay, { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 }),
      );
      await advanceTo(startTime);
      await provideFixture({ startTime, advanceTo });
    },
    { auto: true },
  ],

  openHome: async ({ page, account }, provideFixture) => {
    await provideFixture(async () => {
      await page.goto('/');
      await signIn(page, account.email);
      await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
    });
  },

  listSms: async ({ newAccount, clock }, provideFixture) => {
    await provideFixture(async (phoneE164) => {
      const allSms: Sms[] = await newAccount.get('/dev/sms');
      return allSms.filter(
        (sms) => sms.to === phoneE164 && new Date(sms.sentAt) >= clock.startTime,
      );
    });
  },
});

export { expect };
