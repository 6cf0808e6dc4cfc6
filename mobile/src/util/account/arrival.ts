import { appPaths } from '@quietword/contract';

const CARD_PATHS = [appPaths.place(''), appPaths.spot('')];

/** The role that somebody on their way to this address must want, also when it is nested in a `next` parameter. */
export function roleHeadingFor(path: string | null | undefined): 'consumer' | 'business' | undefined {
    const plain = path?.replace(/%2F/gi, '/').replace(/%3F/gi, '?').replace(/%3D/gi, '=') ?? '';
    if (plain.includes(appPaths.invitation(''))) return 'business';
    return CARD_PATHS.some((card) => plain.includes(card)) ? 'consumer' : undefined;
}
