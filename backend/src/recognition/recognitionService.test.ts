import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { MAX_IMAGE_BYTES } from './checkImage';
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
    const texts = lines.map(({ text }) => text);
    // Which umlauts survive changes with the size of the print.
    expect(texts).toEqual(
      rows
        .flat()
        .map((cell) =>
          expect.stringMatching(`^${cell.replace(/[üöß]/g, '.')}$`)
        )
    );
    expect(texts.join()).toMatch(/[üö]/);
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

  test.each([90, 180, 270, 40])(
    'reads capitals turned by %i° without an EXIF tag',
    async (degrees) => {
      const text = '41 HERON ROAD, SALEM, OR 97301';
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">
        <text x="30" y="100" font-size="24" font-family="sans-serif">${text}</text></svg>`;
      const image = sharp(Buffer.from(svg)).rotate(degrees, {
        background: 'white',
      });
      expect(
        await service.recognize(await image.png().toBuffer())
      ).toMatchObject([{ text }]);
    }
  );

  test('keeps a column of numbers at the very edge', async () => {
    const rows = Array.from(
      { length: 21 },
      (_, row) =>
        `<text x="4" y="${24 + row * 30}">Heron Road</text><text x="370" y="${24 + row * 30}">${row + 20}</text>`
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="634" font-size="18" font-family="sans-serif">${rows.join('')}</svg>`;
    expect(
      await service.recognize(await sharp(Buffer.from(svg)).png().toBuffer())
    ).toHaveLength(42);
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
      stop: vi.fn(),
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
    const fullColour = await blank(400, 400)
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();
    const progressiveFrame = fullColour.indexOf(Buffer.from([0xff, 0xc2]));
    fullColour.writeUInt16BE(9000, progressiveFrame + 5);
    fullColour.writeUInt16BE(12_000, progressiveFrame + 7);
    const cases = [
      [fullColour, 'too_large'],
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

  test('callers who leave stop their reading and free their places', async () => {
    const { engine, service } = setUp();
    const image = await blank(20, 20).png().toBuffer();
    engine.read.mockReturnValueOnce(new Promise(() => {}));
    const [reading, waiting] = [new AbortController(), new AbortController()];
    const call = ({ signal }: AbortController) =>
      service.recognize(image, signal).catch(({ name, code }) => name + code);
    const first = call(reading);
    await vi.waitFor(() => expect(engine.read).toHaveBeenCalled());
    const others = [waiting, waiting, waiting, waiting].map(call);
    expect(await Promise.race(others)).toBe('ApiErrorbusy');
    waiting.abort();
    await Promise.all(others);
    expect(engine.stop).not.toHaveBeenCalled();

    const wanted = service.recognize(image);
    reading.abort();
    expect(await first).toMatch('AbortError');
    expect(await wanted).toEqual([]);
    expect(engine.stop).toHaveBeenCalledTimes(1);
    expect(engine.read).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['after 15 s', 'unreadable_image', () => vi.advanceTimersByTime(15_000)],
    ['when it closes', 'busy', null],
  ])('gives up %s', async (_, code, wait) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { engine, service } = setUp();
    const started = new Promise<void>((resolve) =>
      engine.read.mockImplementation(() => new Promise(() => resolve()))
    );
    const call = service.recognize(await blank(20, 20).png().toBuffer());
    await started;
    (wait ?? service.close)();
    await expect(call).rejects.toMatchObject({ code });
    expect(engine.stop).toHaveBeenCalled();
    vi.useRealTimers();
  });

  test('goes on after a failure, and stops the engine when idle', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { engine, service } = setUp();
    const image = await blank(20, 20).png().toBuffer();
    engine.read.mockRejectedValueOnce(new Error('out of memory'));
    await expect(service.recognize(image)).rejects.toThrow('out of memory');
    expect(await service.recognize(image)).toEqual([]);
    expect(engine.stop).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(engine.stop).toHaveBeenCalledTimes(1);
    vi.useRealTimers();
  });
});
