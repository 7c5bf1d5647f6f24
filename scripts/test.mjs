/** `npm test`: every suite that needs nothing but Node. */
import { install, run } from './steps.mjs';

await install();
run('npm', ['test', '-w', 'contract', '-w', 'server']);
run('npm', ['run', 'test:app']);
