import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Ajustes' }).click();
  await page.getByRole('button', { name }).click();
}

test('a registered passkey signs in', async ({ page, context, signIn }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signIn();
  await openSetting(page, 'Llaves de acceso');
  await page.getByRole('button', { name: 'Añadir llave de acceso' }).click();
  await expect(page.getByText('Creada el')).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: 'Cerrar sesión' }).click();
  await page.getByRole('button', { name: 'En este teléfono' }).click();

  await page.getByRole('button', { name: 'Entrar o crear cuenta' }).click();
  await page.getByRole('button', { name: 'Entrar con llave de acceso' }).click();

  await expect(page.getByRole('tab', { name: 'Carteras' })).toBeVisible();
});

test('a purchase in the fake store starts the trial', async ({ page, signIn }) => {
  await signIn();
  await openSetting(page, 'Suscripción');

  await page.getByRole('button', { name: 'Ver planes Pro' }).click();
  await page.getByRole('button', { name: 'Probar 7 días gratis' }).click();

  await expect(page.getByText('Prueba de Pro')).toBeVisible();
});

test('a user exports their data and deletes the account', async ({ page, signIn }) => {
  const email = `${randomUUID()}@plusvalo.test`;
  await signIn(email);
  await openSetting(page, 'Eliminar cuenta');
  await page.getByRole('button', { name: 'Exportar antes mis datos' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Exportar todo (JSON)' }).click();
  const exportPath = await (await downloadEvent).path();
  expect(JSON.parse(await readFile(exportPath, 'utf8'))).toMatchObject({ users: [{ email }] });

  await page.goBack();
  await page.getByRole('textbox', { name: 'Escribe ELIMINAR para confirmar' }).fill('ELIMINAR');
  await page.getByRole('button', { name: 'Eliminar mi cuenta' }).click();

  await expect(page.getByText('Hemos eliminado tu cuenta')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Probar la demo' })).toBeVisible();
});
