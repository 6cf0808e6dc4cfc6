// On the web, Metro gives an asset's address.
declare module '*.ttf' {
    const address: string;
    export default address;
}
