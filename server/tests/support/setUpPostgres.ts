import { openDatabase } from '../../src/database/open';
import { readSettings } from '../../src/settings';
import { startCluster } from './cluster';
import { createPostgresDatabase, TEMPLATE } from './databases';

export default async function setUp() {
    const cluster = await startCluster();
    try {
        process.env.TEST_POSTGRES_URL = cluster.url;
        const DATABASE_URL = await createPostgresDatabase('template0', TEMPLATE);
        await (await openDatabase(readSettings({ DATABASE_URL }))).destroy();
        return cluster.remove;
    } catch (error) {
        await cluster.remove();
        throw error;
    }
}
