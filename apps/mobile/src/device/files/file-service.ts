export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  /** Not text, since each platform's reader turns what is not UTF-8 into other characters. */
  bytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the share sheet, or downloads in a browser. It resolves the same if the user cancels. */
  share(name: string, text: string): Promise<void>;
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes exported files and the picker's copies. */
  clearCache(): Promise<void>;
}
