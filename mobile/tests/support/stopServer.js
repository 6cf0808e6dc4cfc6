const { once } = require('node:events');

module.exports = async () => {
    globalThis.standIn.stdin.end();
    await once(globalThis.standIn, 'exit');
};
