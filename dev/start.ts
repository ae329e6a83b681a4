import {startScheduler} from './backend/scheduler';
import {runCommand} from './backend/shutdown';
import {printProgress, startBackend} from './backend/startBackend';
import {PREVIEW_URL} from './ports';

runCommand(async () => {
  startScheduler(await startBackend());

  printProgress('Starting the browser preview');
  const {createServer} = await import('vite');
  const preview = await createServer({configFile: 'dev/preview/vite.config.mts'});
  await preview.listen();
  printProgress(`Havali is running at ${PREVIEW_URL} (Ctrl-C stops it)`);
});
