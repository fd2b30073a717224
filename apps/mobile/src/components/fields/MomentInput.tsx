// The bundler picks the .native or .web file. This one is for the type checker.
export { MomentInput } from './MomentInput.native';
