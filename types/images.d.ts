// Metro resolves an imported image to an asset ID.
declare module '*.png' {
  const asset: number;
  export default asset;
}
