// The package ships these declarations, but its `exports` do not lead TypeScript to them.
declare module 'tesseract-wasm' {
  export * from '@/../node_modules/tesseract-wasm/dist/index';
}
