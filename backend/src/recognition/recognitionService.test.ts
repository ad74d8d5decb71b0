import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { MAX_IMAGE_BYTES } from './prepareImage';
import { createRecognitionService } from './recognitionService';

function blank(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

describe('with Tesseract', () => {
  const service = createRecognitionService();
  afterAll(() => service.close());

  test('reads a screenshot in dark mode', async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200"><rect width="600" height="200" fill="#111"/>
      <text x="30" y="100" font-size="28" font-family="sans-serif" fill="#eee">41 Heron Road, Salem, OR 97301</text></svg>`;
    const lines = await service.recognize(
      await sharp(Buffer.from(svg)).webp().toBuffer()
    );
    expect(lines.map(({ text }) => text)).toEqual([
      '41 Heron Road, Salem, OR 97301',
    ]);
  });

  test('reads the cells of a ruled table, German ones too', async () => {
    const rows = [
      ['Mühlenstraße 12', '24103 Kiel'],
      ['Finkenweg 7', '50667 Köln'],
      ['Ulmenplatz 3', '54290 Trier'],
    ];
    const cells = rows.flatMap((row, down) =>
      row.map((text, across) => {
        const [x, y] = [20 + across * 330, 20 + down * 60];
        return `<rect x="${x}" y="${y}" width="330" height="60" fill="none" stroke="#000"/><text x="${x + 8}" y="${y + 40}">${text}</text>`;
      })
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="700" height="220" font-size="22" font-family="sans-serif">${cells.join('')}</svg>`;
    const lines = await service.recognize(
      await sharp(Buffer.from(svg)).png().toBuffer()
    );
    expect(lines.map(({ text }) => text)).toEqual(rows.flat());
  });

  test.each([
    ['a crease', '<rect x="116" width="3" height="200" opacity=".25"/>'],
    ['an underline', '<rect x="30" y="102" width="400" height="1"/>'],
  ])('keeps the letters on %s', async (_, mark) => {
    const text = '1141 Millhill Road, Salem, OR 97301';
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">${mark}
      <text x="30" y="100" font-size="20" font-family="sans-serif">${text}</text></svg>`;
    expect(
      await service.recognize(await sharp(Buffer.from(svg)).png().toBuffer())
    ).toMatchObject([{ text }]);
  });

  test('refuses an image that is cut short', async () => {
    const jpeg = await blank(400, 400).jpeg().toBuffer();
    await expect(
      service.recognize(jpeg.subarray(0, -400))
    ).rejects.toMatchObject({ code: 'unreadable_image', status: 422 });
  });

  test.each([
    [1, 1],
    [300, 200],
    [5000, 1],
  ])('finds nothing in a blank %i × %i image', async (width, height) => {
    expect(
      await service.recognize(await blank(width, height).png().toBuffer())
    ).toEqual([]);
  });
});

describe('with a stand-in engine', () => {
  function setUp() {
    const engine = {
      read: vi.fn().mockResolvedValue([]),
      close: vi.fn().mockResolvedValue(undefined),
    };
    return { engine, service: createRecognitionService(engine) };
  }

  test('refuses what is too large or no photo, and the engine never sees it', async () => {
    const { engine, service } = setUp();
    const jpeg = await blank(400, 400).jpeg().toBuffer();
    const huge = Buffer.from(jpeg);
    const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
    huge.writeUInt16BE(12_000, frame + 5);
    huge.writeUInt16BE(12_000, frame + 7);
    const cases = [
      [Buffer.alloc(MAX_IMAGE_BYTES + 1), 'too_large'],
      [huge, 'too_large'],
      [Buffer.alloc(0), 'unreadable_image'],
      [
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        ),
        'unreadable_image',
      ],
    ] as const;
    for (const [image, code] of cases)
      await expect(service.recognize(image)).rejects.toMatchObject({ code });
    expect(engine.read).not.toHaveBeenCalled();
  });

  test('reads one image at a time and turns away a fifth', async () => {
    const { engine, service } = setUp();
    const image = await blank(20, 20).png().toBuffer();
    let release = () => {};
    engine.read.mockReturnValueOnce(
      new Promise((resolve) => (release = () => resolve([])))
    );
    const calls = Array.from({ length: 5 }, () =>
      service.recognize(image).catch(({ code }) => code)
    );
    expect(await Promise.race(calls)).toBe('busy');
    await vi.waitFor(() => expect(engine.read).toHaveBeenCalledTimes(1));
    release();
    await Promise.all(calls);
    expect(engine.read).toHaveBeenCalledTimes(4);
  });

  test('goes on after a failure, and stops the engine when idle', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { engine, service } = setUp();
    const image = await blank(20, 20).png().toBuffer();
    engine.read.mockRejectedValueOnce(new Error('out of memory'));
    await expect(service.recognize(image)).rejects.toThrow('out of memory');
    expect(await service.recognize(image)).toEqual([]);
    expect(engine.close).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(engine.close).toHaveBeenCalledTimes(1);
    vi.useRealTimers();
  });
});
