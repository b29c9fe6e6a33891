/** Metro turns an imported sound into an asset id. */

declare module '*.wav' {
  const asset: number;
  export default asset;
}
