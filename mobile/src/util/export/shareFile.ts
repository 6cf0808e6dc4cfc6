import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { dataAddressOf } from '../photos/dataAddress';

/** The bytes travel as base64: reading them as text would drop the byte order mark that Excel needs. */
export async function shareFile(content: Blob, fileName: string, mimeType: string): Promise<void> {
    const address = await dataAddressOf(content);
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(address.slice(address.indexOf(',') + 1), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
}
