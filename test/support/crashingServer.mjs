/** A real server with one guest, outside Jest. Sent 'crash', it is killed and restarted. Every answer is the thread. */
import { wholeThread } from '../../server/test/support/chat.js';
import { createWorld, spawnServer } from '../../server/test/support/index.js';

process.on('disconnect', () => process.exit());

let server = await spawnServer();
const world = createWorld(server);
const guest = await world.addGuest(await world.createCompany());

process.on('message', async (order) => {
  if (order === 'crash') {
    await server.stop('SIGKILL');
    server = await spawnServer({ env: server.env });
  }
  process.send(await wholeThread(world, guest.token, guest));
});
process.send({ url: server.url, guest });
