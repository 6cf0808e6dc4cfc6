import { dataAddressOf } from '../photos/dataAddress';

export async function shareCsv(csv: Blob, fileName: string): Promise<void> {
    Object.assign(document.createElement('a'), { href: await dataAddressOf(csv), download: fileName }).click();
}
