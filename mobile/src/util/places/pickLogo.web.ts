export function pickLogo(): Promise<FormData | null> {
    // Some systems don't know that these two are images.
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*,.heic,.heif' });
    return new Promise((resolve) => {
        input.addEventListener('change', () => {
            const file = input.files?.[0];
            const form = new FormData();
            if (file) form.append('photo', file);
            resolve(file ? form : null);
        });
        input.click();
    });
}
