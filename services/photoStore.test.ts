import { ImageManipulator } from 'expo-image-manipulator';

import { photoStore } from './photoStore';

const mockFiles = new Map();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return mockFiles.has(this.uri) || this.list().length > 0;
    }
    create() {}
    list() {
      return [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new Entry(uri));
    }
    write(content, { encoding }) {
      mockFiles.set(this.uri, encoding === 'base64' ? atob(content) : content);
    }
    async base64() {
      return btoa(mockFiles.get(this.uri));
    }
    async move(destination) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      this.delete();
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { document: new Entry('documents'), cache: new Entry('cache') },
  };
});

function mockSourceImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    async saveAsync() {
      mockFiles.set('cache/encoded.jpg', 'encoded');
      return { uri: 'cache/encoded.jpg' };
    },
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => mockFiles.clear());

it.each([
  [{ width: 4000, height: 3000 }, [{ width: 1600 }]],
  [{ width: 3000, height: 4000 }, [{ height: 1600 }]],
  [{ width: 800, height: 600 }, []],
])('resizes %j with %j', async (size, expectedSizes) => {
  const context = mockSourceImage(size);

  await photoStore.importPhoto('cache/source.heic');

  expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
});

it('keeps only the re-encoded file after an import', async () => {
  mockSourceImage({ width: 800, height: 600 });
  mockFiles.set('cache/source.jpg', 'original with EXIF');

  const name = await photoStore.importPhoto('cache/source.jpg');

  expect([...mockFiles]).toEqual([[`documents/photos/${name}`, 'encoded']]);
});

it('keeps a source file outside the cache directory', async () => {
  mockSourceImage({ width: 800, height: 600 });
  mockFiles.set('gallery/source.jpg', 'original');

  await photoStore.importPhoto('gallery/source.jpg');

  expect(mockFiles.get('gallery/source.jpg')).toBe('original');
});

it('reads the base64 that it wrote', async () => {
  await photoStore.writeBase64('a.jpg', 'AQID');

  expect(await photoStore.readBase64('a.jpg')).toBe('AQID');
});

it('reads undefined for a missing file', async () => {
  expect(await photoStore.readBase64('a.jpg')).toBeUndefined();
});

it.each(['../a.jpg', '/a.jpg', '%2e%2e%2fa.jpg', 'a.jpg\n', 'a.js', ''])(
  'rejects the name %j',
  async (name) => {
    await expect(photoStore.writeBase64(name, 'AQID')).rejects.toThrow();
    expect(mockFiles.size).toBe(0);
  },
);

it('deletes the named photos and ignores missing ones', async () => {
  await photoStore.writeBase64('a.jpg', 'AQID');
  await photoStore.writeBase64('b.jpg', 'AQID');

  await photoStore.deletePhotos(['missing.jpg', 'a.jpg']);

  expect(await photoStore.listNames()).toEqual(['b.jpg']);
});

it('deletes every photo in deleteAll', async () => {
  await photoStore.writeBase64('a.jpg', 'AQID');

  await photoStore.deleteAll();

  expect(mockFiles.size).toBe(0);
});
