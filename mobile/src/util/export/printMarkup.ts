import { printAsync } from 'expo-print';

export interface PageSize {
    width: number;
    height: number;
}

/** The size is in points. A browser takes it from the markup's `@page` rule. */
export async function printMarkup(markup: string, { width, height }: PageSize): Promise<void> {
    try {
        await printAsync({
            html: `<!doctype html><html><head><meta charset="utf-8"></head><body style="margin:0">${markup}</body></html>`,
            width,
            height
        });
    } catch (error) {
        // iOS reports a dialog that was closed without printing as a failure.
        if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
}
