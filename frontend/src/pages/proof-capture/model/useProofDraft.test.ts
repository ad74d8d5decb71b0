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

test('what a full disk refused stays on screen and is stored with the next change', async () => {
  const { result } = renderHook(() => useProofDraft('route', 'stop', STORED));
  saveDraft.mockRejectedValueOnce(DISK_FULL);
  await act(async () => result.current.change({ comment: 'In the porch' }));
  expect(result.current).toMatchObject({
    failure: DISK_FULL,
    draft: { comment: 'In the porch' },
  });
  await act(async () => result.current.change({ recipientName: 'Ada' }));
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
