import { shrinkPhoto } from './shrinkPhoto';

import type { PhotoSource, Picked } from './photoRules';

function chooseFile(source: PhotoSource): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: source === 'camera' ? 'image/*' : 'image/*,.heic,.heif',
        hidden: true
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');

    return new Promise((resolve) => {
        function finish(): void {
            removeEventListener('pointerdown', finish, true);
            input.remove();
            resolve(input.files?.[0]);
        }
        input.addEventListener('change', finish);
        input.addEventListener('cancel', finish);
        // Safari before 16.4 doesn't tell of a cancelled picker, but the next touch on the page does.
        addEventListener('pointerdown', finish, true);
        document.body.append(input);
        input.click();
    });
}

/** Call it in the tap itself, or the browser opens no picker. */
export async function pickPhoto(source: PhotoSource): Promise<Picked> {
    const file = await chooseFile(source);
    if (!file) return 'cancelled';
    const address = URL.createObjectURL(file);
    return { uri: await shrinkPhoto(address).finally(() => URL.revokeObjectURL(address)) };
}

export async function recoverPhoto(): Promise<Picked> {
    return 'cancelled';
}
