import type { Locator, Page } from '@playwright/test';

export type ControlRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Of several matches, returns the last: a dialog is rendered after the screen that it covers. */
export function getControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function press(page: Page, name: string | RegExp, role?: ControlRole): Promise<void> {
  await getControl(page, name, role).click();
}

/** Waits afterwards, because the runner ignores an immediate repeat as a double tap. */
export async function pressSlowly(page: Page, name: string): Promise<void> {
  await press(page, name);
  await page.waitForTimeout(350);
}

export async function pressInDevPanel(page: Page, name: string, role?: ControlRole): Promise<void> {
  await press(page, 'Developer panel');
  await press(page, name, role);
  await press(page, 'Developer panel');
}

export async function chooseFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles({ name: 'renamed copy (1).txt', mimeType: 'text/plain', buffer });
}
