/** The real server for the phone's tests, in a process of its own. It ends with its parent's channel. */
import { ok } from '../support/samples';
import requirePostgres from '../support/requirePostgres';
import { startSampleWorld } from '../support/sampleWorld';

await requirePostgres();
const { url, member, paths, stop } = await startSampleWorld();
process.on('disconnect', stop);
process.send({ url, paths, login: { token: member.token, user: await ok(member.get('/me')) } });
