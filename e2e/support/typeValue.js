import { expect } from '@playwright/test';

export async function typeValue(app, testID, text) {
  await app.tap(`${testID}-value`);
  await app.page.getByTestId('value-input').fill(text);
  await app.tap('value-confirm');
  await expect(app.page.getByTestId('value-input')).toBeHidden();
}
