const {fork} = require('node:child_process');
const {once} = require('node:events');

module.exports = async () => {
  // The child exits with Jest. Its stdout holds only the functions' request logs.
  const child = fork(require.resolve('./backendProcess.ts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [port] = await once(child, 'message');
  process.env.TEST_BACKEND_PORT = port;
};
