import { deferred } from '@components/layout/deferred';

/** No sheet is needed to send. */
export default deferred(() => import('./Dialog'));
