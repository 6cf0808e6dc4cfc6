import { printAsync } from 'expo-print';

export async function printMarkup(markup: string): Promise<void> {
    try {
        await printAsync({
            html: `<!doctype html><html><head><meta charset="utf-8"></head><body>${markup}</body></html>`
        });
    } catch (error) {
        // iOS reports a dialog that was closed without printing as a failure.
        if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
}
