import type { Page } from '@playwright/test';

import { chooseFile } from './controls';

/** Answers an open photo sheet with a 2400 × 1800 JPEG from the library. */
export async function choosePhotoFromLibrary(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d')!;
    const gradient = context.createLinearGradient(0, 0, canvas.width, canvas.height);
    gradient.addColorStop(0, 'orange');
    gradient.addColorStop(1, 'teal');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');

  await chooseFile(page, 'Choose from library', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}
