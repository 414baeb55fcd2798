/** Groups thousands with commas, independent of locale, so that server and client markup match. */
export default function formatInteger(value) {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
