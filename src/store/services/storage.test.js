import '../../../test/device';
import { createStorage } from './storage';

test('rows come back in the order asked for, with null for a missing one', async () => {
  const storage = createStorage();
  await storage.write(Object.entries({ a: '1', b: '2', c: '3' }));
  await storage.remove(['b']);
  expect(await storage.read(['c', 'b', 'a'])).toEqual(['3', null, '1']);
  expect(await storage.keys()).toEqual(['a', 'c']);
});
