// Metro resolves an imported asset to the id that the asset APIs accept.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
declare module '*.pmtiles' {
  const assetId: number;
  export default assetId;
}
declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}
