export interface PickedFile {
  /** In bytes, known before anything is read. */
  size: number;
  /** The content as UTF-8 text, without a byte order mark. */
  text(): Promise<string>;
}

export interface FileService {
  /** Opens the share sheet, or downloads in a browser. It resolves the same if the user cancels. */
  share(name: string, text: string): Promise<void>;
  /** Null if the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes exported files and the picker's copies. */
  clearCache(): Promise<void>;
}
