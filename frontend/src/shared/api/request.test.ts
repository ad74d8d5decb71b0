import { accessOptions, connectTo, getStatus } from '.';

// In the place of the network, so that no call leaves the test.
const adapter = jest.fn(async () => ({ status: 200, data: {}, headers: {} }));

beforeEach(() => adapter.mockClear());

test.each([
  '',
  'https://routes.example.com',
  'http://localhost:8787',
  'http://127.0.0.1',
  'http://10.0.2.2:8787',
  'http://172.31.0.4',
  'http://192.168.1.20:8787/',
  'http://100.100.1.2',
  'http://[::1]:8787',
  'http://[fd12::1]',
  'http://depot',
  'http://Depot.LOCAL:8787',
  'http://depot.home.arpa',
])('"%s" is called', async (url) => {
  connectTo({ url, token: 'secret' });
  await getStatus({ adapter });
  expect(adapter).toHaveBeenCalledTimes(1);
});

test.each([
  'http://routes.example.com',
  'HTTP://routes.example.com',
  'http://203.0.113.7',
  'http://3405803783',
  'http://[2001:db8::1]',
  'http://[::ffff:203.0.113.7]',
  'http://192.168.1.1.example.com',
  'http://localhost@example.com',
  'http://depot.local.example.com',
])('%s gets nothing, whether it is saved or only tried', async (url) => {
  const access = { url, token: 'secret' };
  connectTo({ url: '', token: '' });
  await expect(
    getStatus({ ...accessOptions(access), adapter })
  ).rejects.toThrow('https://');
  connectTo(access);
  await expect(getStatus({ adapter })).rejects.toThrow('https://');
  expect(adapter).not.toHaveBeenCalled();
});
