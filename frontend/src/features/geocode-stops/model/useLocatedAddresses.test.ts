import { addressKey } from '@route-optimizer/core/addressing';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { geocodeBatch } from '@/shared/api';
import { readCorrections } from '@/entities/correction';
import { useLocatedAddresses } from './useLocatedAddresses';

let mockConnected = true;
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  useNetInfo: () => ({ isConnected: mockConnected }),
}));
jest.mock('@/shared/api', () => ({ geocodeBatch: jest.fn() }));
jest.mock('@/entities/correction', () => ({ readCorrections: jest.fn() }));

const server = jest.mocked(geocodeBatch);
const at = (lat: number) => [
  { address: 'Somewhere', lat, lon: 9, exact: true },
];

function lookUp(initialProps: string[]) {
  return renderHook(
    (addresses: string[]) => useLocatedAddresses(addresses, null),
    { initialProps }
  );
}

beforeEach(() => {
  mockConnected = true;
  server
    .mockReset()
    .mockImplementation(async ({ queries }) => queries.map(() => at(1)));
  jest
    .mocked(readCorrections)
    .mockResolvedValue(
      new Map([
        [addressKey('Old Mill'), { lat: 5, lon: 5, address: 'Old Mill' }],
      ])
    );
});

it('asks once, and only about what has no correction', async () => {
  const { result } = lookUp(['1 High St', 'old mill', '2 High St']);
  await waitFor(() => expect(result.current.busy).toBe(false));
  expect(
    [...result.current.answers].map(([text, { point }]) => [text, point.lat])
  ).toEqual([
    ['old mill', 5],
    ['1 High St', 1],
    ['2 High St', 1],
  ]);
  expect(server.mock.calls.map(([{ queries }]) => queries)).toEqual([
    ['1 High St', '2 High St'],
  ]);
});

it('applies corrections offline, and the rest on Retry', async () => {
  server.mockRejectedValue(new Error('The server did not answer.'));
  const { result } = lookUp(['1 High St', 'Old Mill']);
  await waitFor(() => expect(result.current.offline).toBe(true));
  expect([...result.current.answers.keys()]).toEqual(['Old Mill']);

  server.mockResolvedValue([at(2)]);
  act(() => result.current.retry());
  await waitFor(() =>
    expect(result.current.answers.get('1 High St')?.point.lat).toBe(2)
  );
  expect(result.current).toMatchObject({ offline: false, busy: false });
});

it('tries again by itself when the network comes back', async () => {
  mockConnected = false;
  server.mockRejectedValueOnce(new Error('The server did not answer.'));
  const addresses = ['1 High St'];
  const { result, rerender } = lookUp(addresses);
  await waitFor(() => expect(result.current.offline).toBe(true));
  mockConnected = true;
  rerender(addresses);
  await waitFor(() => expect(result.current.answers.size).toBe(1));
});

it('drops a late answer for text that has been edited', async () => {
  let answerLate: (lists: ReturnType<typeof at>[]) => void = () => undefined;
  server.mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
  const { result, rerender } = lookUp(['1 Hgh St']);
  await waitFor(() => expect(server).toHaveBeenCalled());
  rerender(['1 High St']);
  await waitFor(() => expect(result.current.busy).toBe(false));
  await act(async () => answerLate([at(7)]));
  expect([...result.current.answers.keys()]).toEqual(['1 High St']);
});
