const ID = 'printed';
const STYLE = `<style>
    @media screen { #${ID} { display: none } }
    @media print { html, body { height: auto !important; overflow: visible !important } body > :not(#${ID}) { display: none !important } }
</style>`;

/** expo-print would print the whole app here, and the content security policy allows no frame with a script. */
export async function printMarkup(markup: string): Promise<void> {
    document.getElementById(ID)?.remove();
    const sheet = Object.assign(document.createElement('div'), { id: ID, innerHTML: STYLE + markup });
    document.body.append(sheet);
    // Phone browsers return from print() and send afterprint before they have drawn the page, so it waits for a tap.
    for (const input of ['pointerdown', 'keydown'])
        window.addEventListener(input, () => sheet.remove(), { once: true });
    window.print();
}
