const { spawnStandIn } = require('../../../server/tests/support/spawnStandIn');

/** One real server, on an in-memory database, for the whole run. */
module.exports = async ({ rootDir }) => {
    globalThis.standIn = await spawnStandIn(`${rootDir}/..`, { PUBLIC_URL: 'https://quietword.example' });
    process.env.STAND_IN = JSON.stringify(globalThis.standIn);
};
