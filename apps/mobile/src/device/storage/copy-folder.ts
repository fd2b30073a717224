// For the type checker. Metro picks the .native or .web file.
export { copyFolder } from './copy-folder.native';
