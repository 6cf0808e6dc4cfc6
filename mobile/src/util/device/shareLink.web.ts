/** Most desktop browsers have no share sheet. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
    if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
    // It rejects when the user closes the sheet.
    await navigator.share({ url }).catch(() => {});
    return 'shared';
}
