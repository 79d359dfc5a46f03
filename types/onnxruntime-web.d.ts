// The build links this package in without installing it: see scripts/speech/parts.mjs.
declare module 'onnxruntime-web' {
  export * from 'onnxruntime-common';
}
