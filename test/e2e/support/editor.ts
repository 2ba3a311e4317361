import type {Page} from '@playwright/test';
import {getBody, type ApiClient} from '../../support/apiClient';
import {createImage} from '../../support/photoActions';
import {pressButton} from './buttons';
import {expect, test as base} from './fixtures';

interface EditorFixtures {
  /** Without `turf`, opens the editor for a new one. */
  openEditor(turf?: {id: string}): Promise<Page>;
}

export const test = base.extend<EditorFixtures>({
  openEditor: ({openApp, owner}, provide) =>
    provide(turf =>
      openApp({
        user: owner,
        role: 'owner',
        path: turf ? `owner/turf?turfId=${turf.id}` : 'owner/turf',
      }),
    ),
});

/** `time` is as shown, such as `5:00 am`. */
export async function pickTime(page: Page, label: string, time: string) {
  await page.getByRole('button', {name: `${label}: `}).click();
  const sheet = page.getByRole('dialog', {name: label});
  await sheet
    .getByRole('radio', {name: time.slice(-2).toUpperCase(), exact: true})
    .click();
  await sheet.getByRole('radio', {name: time, exact: true}).click();
  await expect(sheet).toBeHidden();
}

export async function addPresetBand(
  page: Page,
  preset: string,
  rupees: string,
) {
  await pressButton(page.getByRole('group', {name: 'Football'}), preset);
  const sheet = page.getByRole('dialog', {name: 'Special football price'});
  await sheet.getByLabel('Price per hour').fill(rupees);
  await pressButton(sheet, 'Set price');
  await expect(sheet).toBeHidden();
}

/** Chooses one file, which is a valid image unless `bytes` is given. */
export async function addPhoto(page: Page, bytes?: Buffer) {
  const buffer = bytes ?? (await createImage().jpeg().toBuffer());
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Add photos/);
  await (
    await fileChooser
  ).setFiles({name: 'turf.jpg', mimeType: 'image/jpeg', buffer});
}

export function openStep(page: Page, title: string) {
  return pressButton(page, new RegExp(`^${title}`));
}

export function getOwnerTurf(owner: ApiClient, turf: {id: string}) {
  return getBody(owner.get(`/owner/turfs/${turf.id}`));
}

export async function listOwnerTurfs(owner: ApiClient) {
  return (await getBody(owner.get('/owner/turfs'))).items;
}
