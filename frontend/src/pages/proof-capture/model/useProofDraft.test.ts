import { act, renderHook } from '@testing-library/react-native';
import { saveDraft } from '@/entities/proof';
import { routeFiles } from '@/shared/storage';
import { useProofDraft } from './useProofDraft';

jest.mock('@/entities/proof', () => ({ saveDraft: jest.fn() }));
jest.mock('@/shared/storage', () => ({ routeFiles: { remove: jest.fn() } }));

const STORED = {
  photoUris: ['a.jpg'],
  signatureSvg: null,
  signatureStrokes: null,
  recipientName: '',
  comment: '',
};
const DISK_FULL = new Error('database or disk is full');

const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => {
  jest.useFakeTimers();
  saveDraft.mockReset().mockResolvedValue();
});

test('a run of letters is one write, and leaving stores the last', async () => {
  const { result, unmount } = renderHook(() =>
    useProofDraft('route', 'stop', STORED)
  );
  for (const comment of ['I', 'In', 'In the'])
    act(() => result.current.change({ comment }));
  await pause();
  act(() => result.current.change({ comment: 'In the porch' }));
  unmount();
  expect(saveDraft.mock.calls.map(([, , { comment }]) => comment)).toEqual([
    'In the',
    'In the porch',
  ]);
});

test('what a full disk refused stays on screen and is stored with the next change', async () => {
  const { result } = renderHook(() => useProofDraft('route', 'stop', STORED));
  saveDraft.mockRejectedValueOnce(DISK_FULL);
  await act(async () => result.current.change({ comment: 'In the porch' }));
  await pause();
  expect(result.current).toMatchObject({
    failure: DISK_FULL,
    draft: { comment: 'In the porch' },
  });
  await act(async () => result.current.change({ recipientName: 'Ada' }));
  await pause();
  expect(saveDraft).toHaveBeenLastCalledWith('route', 'stop', {
    ...STORED,
    comment: 'In the porch',
    recipientName: 'Ada',
  });
  expect(result.current.failure).toBeNull();
});

test('a photo’s file stays while the stored draft still names it', async () => {
  const { result } = renderHook(() => useProofDraft('route', 'stop', STORED));
  saveDraft.mockRejectedValueOnce(DISK_FULL);
  await act(() => result.current.removePhoto('a.jpg'));
  expect(routeFiles.remove).not.toHaveBeenCalled();
});
