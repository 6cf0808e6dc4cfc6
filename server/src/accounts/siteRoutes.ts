import { checkDatabase } from '../database/queries';
import { firstOperatorEmail } from './operators';

import type { Api } from '../http/api';
import type { Services } from '../services';
import type { Site } from '@quietword/contract';

export function siteRoutes({ handle }: Api, { db, settings, publicUrl }: Services, demo: Site['demo']): void {
    handle('health', async () => {
        await checkDatabase(db);
        return { ok: true };
    });

    handle('getSite', async () => ({
        publicUrl: publicUrl(),
        operatorContact: settings.OPERATOR_CONTACT ?? (await firstOperatorEmail(db)) ?? '',
        demo
    }));
}
