// The bundler picks the .native or .web file. This one is for the type checker.
export { claimTap } from './second-tap.native';
