// For the type checker. Metro picks the .native or .web file.
export { backend } from './backend.native';
