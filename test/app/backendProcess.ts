import {startBackendServer} from './backendServer';

process.on('disconnect', () => process.exit());

startBackendServer().then(server => process.send(server.address().port));
