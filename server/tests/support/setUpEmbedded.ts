import { migratedSnapshot } from './databases';

export default async function setUp() {
    await migratedSnapshot();
}
