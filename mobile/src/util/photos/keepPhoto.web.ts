import { type ImageRef, SaveFormat } from 'expo-image-manipulator';

/** A `blob:` address would not outlive the page. */
export async function keepPhoto(image: ImageRef, compress: number): Promise<string> {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    return `data:image/jpeg;base64,${base64}`;
}
