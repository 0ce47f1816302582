module.exports = function stopStandIn() {
  globalThis.standIn.kill('SIGKILL');
};
