// Metro imports a file as a number on phones and as its address on the web.
declare module '*.ttf' {
  const asset: number | string;
  export default asset;
}
