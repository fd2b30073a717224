import { lasting } from './lasting';

const CACHE = 'file:///cache';

const blank = () => ({
  /** The cache folder: text by URI. */
  cache: new Map<string, string>(),
  shared: [] as { name: string; text: string; mimeType?: string }[],
  /** The user closes the share sheet, which resolves all the same. */
  cancelsShare: false,
  /** Writing a file throws, as on a full phone. */
  full: false,
  /** How often a file's content has been read. */
  reads: 0,
  nextPick: null as { text: string; size?: number } | null,
  claimedSizes: new Map<string, number | undefined>(),
});

export const files = lasting('files', () => ({
  ...blank(),
  reset: () => void Object.assign(files, blank()),
  /** The file that the user picks next; otherwise they cancel. `size` stands in for a huge one. */
  willPick(text: string, size?: number) {
    files.nextPick = { text, size };
  },
}));

class Item {
  uri: string;
  constructor(...parts: (string | Item)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

const urisIn = (folder: string) =>
  [...files.cache.keys()].filter((uri) => uri.startsWith(`${folder}/`));

class Directory extends Item {
  get exists() {
    return urisIn(this.uri).length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('The folder does not exist.');
    for (const uri of urisIn(this.uri)) files.cache.delete(uri);
  }
}

class File extends Item {
  get size() {
    return files.claimedSizes.get(this.uri) ?? Buffer.byteLength(files.cache.get(this.uri) ?? '');
  }
  create({ intermediates = false, overwrite = false } = {}) {
    const folder = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!intermediates && folder !== CACHE && urisIn(folder).length === 0) {
      throw new Error('The folder does not exist.');
    }
    if (!overwrite && files.cache.has(this.uri)) throw new Error('The file already exists.');
    files.cache.set(this.uri, '');
  }
  write(text: string) {
    if (files.full) throw new Error('No space left on device');
    files.cache.set(this.uri, text);
  }
  /** Like Android's, it leaves a byte order mark in. */
  async text() {
    if (!files.cache.has(this.uri)) throw new Error('The file does not exist.');
    files.reads++;
    return files.cache.get(this.uri);
  }
}

export const fileSystemModule = { Directory, File, Paths: { cache: new Directory(CACHE) } };

export const sharingModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    const text = files.cache.get(uri);
    if (text === undefined) throw new Error('The file does not exist.');
    if (files.cancelsShare) return;
    files.shared.push({ name: uri.slice(uri.lastIndexOf('/') + 1), text, mimeType });
  },
};

export const documentPickerModule = {
  async getDocumentAsync({ type = '*/*' } = {}) {
    const picked = files.nextPick;
    files.nextPick = null;
    // As on those Android versions that don't label a file as JSON, a narrower type hides it.
    if (!picked || type !== '*/*') return { canceled: true, assets: null };
    const uri = `${CACHE}/DocumentPicker/${files.claimedSizes.size}.json`;
    files.cache.set(uri, picked.text);
    files.claimedSizes.set(uri, picked.size);
    return { canceled: false, assets: [{ uri, name: 'picked.json' }] };
  },
};
