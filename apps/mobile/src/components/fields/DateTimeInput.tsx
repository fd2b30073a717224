// The bundler picks the .native or .web file. This one is for the type checker.
export { DateTimeInput } from './DateTimeInput.native';
