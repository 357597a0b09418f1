import type { Page } from '@playwright/test';
import type { LicenceDetails } from '@saltchuck/domain';

import { pickDateTime, pressButton } from './app';

export async function submitLicenceForm(page: Page, details: LicenceDetails): Promise<void> {
  await page.getByRole('textbox', { name: 'Licence number' }).fill(details.number);
  await page.getByRole('textbox', { name: 'Surname' }).fill(details.surname);
  await pickDateTime(page, 'Date of birth', details.dateOfBirth);
  await pressButton(page, 'Add licence');
}
