import { type KeyObject, verify } from 'node:crypto';

/** The header and the claims together, or null when the signature is wrong. */
export function claimsOf(jwt: string | null | undefined, key: KeyObject) {
    const [header = '', payload = '', signature = ''] = (jwt ?? '').split('.');
    const signed = Buffer.from(`${header}.${payload}`);
    if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url'))) return null;
    const read = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
    return { ...read(header), ...read(payload) };
}
