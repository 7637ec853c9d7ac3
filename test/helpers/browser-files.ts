import type { Page } from '@playwright/test'
import { Buffer } from 'node:buffer'
import { readFile } from 'node:fs/promises'
import { clickButton } from './browser'

/** Clicks `buttonName` and returns the file that the browser downloads. */
export async function exportData(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)])
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}

/** Clicks `buttonName` and answers the file picker. */
export async function chooseFile(page: Page, buttonName: string, { name, text }: { name: string, text: string }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)])
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) })
}
