import { expect, type Page } from '@playwright/test';

/** People of the browser's sample address book who have exactly one number. */
export const CONTACTS = {
  aiden: { name: 'Aiden Brooks', phoneE164: '+14155550117' },
  daniel: { name: 'Daniel Kim', phoneE164: '+15105550148' },
  lena: { name: 'Lena Vogel', phoneE164: '+14155550171' },
  priya: { name: 'Priya Shah', phoneE164: '+14155550145' },
};

export function getContactSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search a name or type a number' });
}

/** Selects `names` in the open Contact picker and confirms. */
export async function selectContacts(page: Page, names: string[]) {
  for (const name of names) {
    await getContactSearchField(page).fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: /^Add \d+ (person|people)$/ }).click();
  await expect(getContactSearchField(page)).toBeHidden();
}

/** Fills and submits the open number form. */
export async function enterNumber(
  page: Page,
  { name = '', number }: { name?: string; number: string },
) {
  const numberField = page.getByRole('textbox', { name: 'Phone number' });
  await page.getByRole('textbox', { name: 'Name (optional)' }).fill(name);
  await numberField.fill(number);
  await page.getByRole('button', { name: 'Add number' }).click();
  await expect(numberField).toBeHidden();
}
