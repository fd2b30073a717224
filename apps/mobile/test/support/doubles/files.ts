import { lasting } from './lasting';

const CACHE = 'file:///cache';
const DOCUMENTS = 'file:///app/Documents';
/** Folders that are there from the start. AsyncStorage makes the last on iOS. */
const FOLDERS = [
  CACHE,
  DOCUMENTS,
  'file:///app/Library/Application Support/app.treatmentlog.tracker/RCTAsyncLocalStorage_V1',
];

const blank = () => ({
  /** The cache folder: text by URI. */
  cache: new Map<string, string>(),
  /** Every other file, likewise. */
  kept: new Map<string, string>(),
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
  willPick(text: string | Buffer, size?: number) {
    files.nextPick = { text, size };
  },
}));

class Item {
  uri: string;
  constructor(...parts: (string | Item)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  get store() {
    return this.uri.startsWith(CACHE) ? files.cache : files.kept;
  }
}

class Directory extends Item {
  list() {
    const uris = [...this.store.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return uris.map((uri) => new File(uri));
  }
  get exists() {
    return FOLDERS.includes(this.uri) || this.list().length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('The folder does not exist.');
    for (const file of this.list()) file.delete();
  }
}

class File extends Item {
  get exists() {
    return this.store.has(this.uri);
  }
  get size() {
    return files.claimedSizes.get(this.uri) ?? Buffer.byteLength(this.store.get(this.uri) ?? '');
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (!intermediates && !this.parentDirectory.exists) {
      throw new Error('The folder does not exist.');
    }
    if (!overwrite && this.exists) throw new Error('The file already exists.');
    this.store.set(this.uri, '');
  }
  write(text: string) {
    if (files.full) throw new Error('No space left on device');
    this.store.set(this.uri, text);
  }
  moveSync(to: File, { overwrite = false } = {}) {
    if (!overwrite && to.exists) throw new Error('The file already exists.');
    to.store.set(to.uri, this.store.get(this.uri));
    this.delete();
    this.uri = to.uri;
  }
  delete() {
    if (!this.store.delete(this.uri)) throw new Error('The file does not exist.');
  }
  async bytes() {
    return Uint8Array.from(Buffer.from(await this.text()));
  }
  /** Like Android's, it leaves a byte order mark in. */
  async text() {
    if (!this.exists) throw new Error('The file does not exist.');
    files.reads++;
    return this.store.get(this.uri);
  }
}

const Paths = { cache: new Directory(CACHE), document: new Directory(DOCUMENTS) };
export const fileSystemModule = { Directory, File, Paths };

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
