import { JsonStorage } from './JsonStorage';
import { RecordTable } from './RecordTable';
import { MemoryStorage } from '../../test/MemoryStorage';

async function createTable(...ids) {
  const backend = new MemoryStorage();
  const table = new RecordTable(new JsonStorage(backend, 'table/'));
  await Promise.all(ids.map((id) => table.put({ id })));
  return { backend, table };
}

test('concurrent writes keep every record in order', async () => {
  const { table } = await createTable('c', 'a', 'b');

  expect(await table.list()).toEqual([{ id: 'c' }, { id: 'a' }, { id: 'b' }]);
});

test('a second write of an id replaces the record', async () => {
  const { table } = await createTable('a');

  await table.put({ id: 'a', name: 'Bike' });

  expect(await table.list()).toEqual([{ id: 'a', name: 'Bike' }]);
});

test('a removed record is not listed', async () => {
  const { table } = await createTable('a', 'b');

  await table.remove('a');

  expect(await table.list()).toEqual([{ id: 'b' }]);
});

test('an unreadable record hides no other', async () => {
  const { backend, table } = await createTable('a', 'b');

  backend.values.set('table/records/a', '{"id');

  expect(await table.list()).toEqual([{ id: 'b' }]);
});

test('an unreadable index hides no record', async () => {
  const { backend, table } = await createTable('a', 'b');

  backend.values.set('table/index', '["a');

  expect(await table.list()).toEqual([{ id: 'a' }, { id: 'b' }]);
});
