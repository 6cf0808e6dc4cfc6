/** Only guests read a thread on the card page. */
export default function GrantSheet(): null {
    return null;
}
