// A backend whose push deliveries never finish. It reports `ready`, then `delivering` for each delivery that starts.
import { startTemporaryServer } from '../support/temporaryServer.ts';

process.once('disconnect', () => process.exit());

const server = await startTemporaryServer(process.argv[2], {});
server.pushSender.send = () => new Promise(() => process.send('delivering'));
process.send('ready');
