import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

/** Saves a JPEG outside the cache, which the system may purge while a rating waits. */
export async function keepPhoto(image: ImageRef, compress: number): Promise<string> {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const kept = new File(Paths.document, `${randomUUID()}.jpg`);
    await new File(uri).move(kept);
    return kept.uri;
}
