import { dataAddressOf } from '../photos/dataAddress';

export async function shareFile(content: Blob, fileName: string, _mimeType: string): Promise<void> {
    Object.assign(document.createElement('a'), { href: await dataAddressOf(content), download: fileName }).click();
}
