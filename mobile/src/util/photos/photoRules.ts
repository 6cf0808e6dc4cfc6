import { ApiError } from '@quietword/client/api/ApiError';

interface Size {
    width: number;
    height: number;
}

const LONGEST_SIDE = 1080;
export const JPEG_QUALITY = 0.7;

export function fitted({ width, height }: Size): Size {
    const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function refusePhoto(): never {
    throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
}
