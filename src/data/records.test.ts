import { addClient, addJob, servicesFor } from '@testing/services';

const everyone = { offset: 0, limit: 10 };

it('undoes a failed write without touching one that overlaps it', async () => {
  const services = await servicesFor();
  const failing = services.records.write(async ({ business }) => {
    await business.update({ name: 'Half done' });
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('disk full');
  });
  const overlapping = addClient(services);
  await expect(failing).rejects.toThrow('disk full');
  await overlapping;

  await services.records.read(async ({ business, clients }) => {
    expect((await business.get()).name).toBe('Example Building');
    expect(await clients.list('', everyone)).toHaveLength(1);
  });
});

it('holds foreign keys', async () => {
  const services = await servicesFor();
  const clientId = await addClient(services);
  await addJob(services, { clientId });
  await expect(services.records.write(({ clients }) => clients.remove(clientId))).rejects.toMatchObject({
    cause: { code: 'SQLITE_CONSTRAINT_FOREIGNKEY' },
  });
});

it('searches by words in any order, whatever their accents, and treats SQL as text', async () => {
  const services = await servicesFor();
  await addClient(services, { name: 'O’Neill Café' });
  await addClient(services, { name: "100% Robert'); DROP TABLE clients;--" });
  const names = async (search: string) =>
    (await services.records.read(({ clients }) => clients.list(search, everyone))).map(({ name }) => name);

  expect(await names("cafe o'neill")).toEqual(['O’Neill Café']);
  expect(await names('%')).toEqual(["100% Robert'); DROP TABLE clients;--"]);
  expect(await names('_')).toEqual([]);
});
