import { deferred } from '@components/layout/deferred';

/** Two screens show a QR code, and a plain import would put its libraries into the web app's first download. */
export default deferred(() => import('./QrCode'));
