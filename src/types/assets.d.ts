declare module '*.olm' {
  /** Metro's ID of the bundled asset. */
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
