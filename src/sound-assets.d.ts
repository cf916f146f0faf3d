/** Metro turns an imported sound into an asset id. */
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
