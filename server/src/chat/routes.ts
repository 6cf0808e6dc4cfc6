import { listMessages } from './messages';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function chatRoutes({ handle }: Api, { db }: Services): void {
    handle('listMessages', ({ caller, params, query }) => listMessages(db, caller, params.id, query.cursor));
}
