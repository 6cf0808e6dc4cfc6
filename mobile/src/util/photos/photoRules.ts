import { ApiError } from '@quietword/client/api/ApiError';

interface Size {
    width: number;
    height: number;
}

export type PhotoSource = 'library' | 'camera';
export type Picked = { uri: string } | 'cancelled' | 'denied';

const LONGEST_SIDE = 1080;
/** A receipt or a screenshot is more than twice as long as it is wide, and its width decides whether it can be read. */
const STRIP = { shortSide: 800, longSide: 12_000 };
export const JPEG_QUALITY = 0.7;

export function fitted({ width, height }: Size): Size {
    const [short, long] = [Math.min(width, height), Math.max(width, height)];
    const most = long > 2 * short ? Math.min(STRIP.shortSide / short, STRIP.longSide / long) : LONGEST_SIDE / long;
    const scale = Math.min(1, most);
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function refusePhoto(): never {
    throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
}
