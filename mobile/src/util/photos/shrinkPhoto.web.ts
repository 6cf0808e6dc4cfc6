import { palette } from '@util/theme';

import { fitted, JPEG_QUALITY, refusePhoto } from './photoRules';

/**
 * Gives a `data:` address, since a `blob:` one would not outlive the page. expo-image-manipulator resizes in JavaScript
 * here, which freezes the page for a second.
 */
export async function shrinkPhoto(source: string): Promise<string> {
    const whole = await createImageBitmap(await (await fetch(source)).blob()).catch(refusePhoto);
    const canvas = Object.assign(document.createElement('canvas'), fitted(whole));
    const drawing = canvas.getContext('2d');
    if (!drawing) throw new Error('There is no room for a canvas');

    // JPEG has no transparency, and would turn it black.
    drawing.fillStyle = palette.white;
    drawing.fillRect(0, 0, canvas.width, canvas.height);
    drawing.imageSmoothingQuality = 'high';
    drawing.drawImage(whole, 0, 0, canvas.width, canvas.height);
    whole.close();
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
