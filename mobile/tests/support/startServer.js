const { spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

/** One real server, on an in-memory database, for the whole run. */
module.exports = async ({ rootDir }) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'server/tests/support/standIn.ts'], {
        cwd: `${rootDir}/..`,
        env: { ...process.env, RATE_LIMIT: 'off', PUBLIC_URL: 'https://quietword.example' },
        stdio: ['pipe', 'pipe', 'inherit']
    });
    globalThis.standIn = server;
    process.env.STAND_IN = await new Promise((resolve, reject) => {
        server.on('exit', () => reject(new Error('The server did not start')));
        createInterface(server.stdout).on('line', (line) => line.includes('"operator"') && resolve(line));
    });
};
