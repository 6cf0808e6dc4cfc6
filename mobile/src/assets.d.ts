// On the web, Metro gives an asset's address.
declare module '*.ttf' {
    const address: string;
    export default address;
}

declare module '*.png' {
    const source: number;
    export default source;
}
