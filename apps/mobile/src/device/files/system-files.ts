// For the type checker. Metro picks the .native or .web file.
export { fileService } from './system-files.native';
