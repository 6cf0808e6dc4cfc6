import { checkDatabase } from '../database/queries';
import { firstOperatorEmail } from './operators';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function siteRoutes({ handle }: Api, { db, settings, publicUrl }: Services): void {
    handle('health', async () => {
        await checkDatabase(db);
        return { ok: true };
    });

    handle('getSite', async () => ({
        publicUrl: publicUrl(),
        operatorContact: settings.OPERATOR_CONTACT ?? (await firstOperatorEmail(db)) ?? ''
    }));
}
