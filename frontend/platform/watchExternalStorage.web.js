/** Calls `onChange` with each storage key that another browser tab changes. */
export default function watchExternalStorage(onChange) {
    const handleStorage = (event) => onChange(event.key);
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
}
