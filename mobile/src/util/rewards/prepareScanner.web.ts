const overrides = { locateFile: (name: string): string => `/${name}` };

/** Has the scanner take its WebAssembly from this server, where `prepare:web` puts it, and not from a CDN. */
export async function prepareScanner(): Promise<void> {
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides });
}
