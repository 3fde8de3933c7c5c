import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

export const FREE_EMAIL = 'free@plusvalo.test';
export const PRO_EMAIL = 'pro@plusvalo.test';

interface Fixtures {
  apiUrl: string;
  /** Signs in through the Welcome and Sign-in screens. Without `email`, as a new user. */
  signIn: (email?: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  apiUrl: ['', { option: true }],

  page: async ({ page, apiUrl }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await page.addInitScript((url) => Object.assign(window, { apiUrl: url }), apiUrl);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  signIn: async ({ page, request, apiUrl }, provide) => {
    await provide(async (email = `${randomUUID()}@plusvalo.test`) => {
      await page.goto('/welcome');
      await page.getByRole('button', { name: 'Entrar o crear cuenta' }).click();
      await page.getByRole('textbox', { name: 'Correo electrónico' }).fill(email);
      await page.getByRole('button', { name: 'Enviar código' }).click();
      const codeField = page.getByRole('textbox', { name: 'Código' });
      await codeField.waitFor();

      const response = await request.get(`${apiUrl}/dev/emails`, { params: { to: email } });
      const [newestEmail] = await response.json();
      await codeField.fill(newestEmail.body.match(/\d{6}/)[0]);
      await expect(page.getByRole('tab', { name: 'Carteras' })).toBeVisible();
    });
  },
});

export { expect };
