declare module "*.css";

declare module "*.wav" {
  /** What Metro gives for a bundled file: a number on a phone, an address on the web. */
  const asset: number | string;
  export default asset;
}

declare module "*.png" {
  const image: number;
  export default image;
}
