import { beforeEach } from 'vitest';

import { makeUser, type TestUser } from '../support/fixtures';

/** Fresh users for each test. `rival` is another manager. */
export function useCast(server) {
    const cast = {} as Record<'owner' | 'rival' | 'guest' | 'operator', TestUser>;
    beforeEach(async () => {
        cast.owner = await makeUser(server, 'business');
        cast.rival = await makeUser(server, 'business');
        cast.guest = await makeUser(server, 'consumer');
        cast.operator = await makeUser(server, 'operator');
    });
    return cast;
}
