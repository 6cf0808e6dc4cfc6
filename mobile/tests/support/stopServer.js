module.exports = () => globalThis.standIn.stop();
