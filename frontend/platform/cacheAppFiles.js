/** The phone app's files are installed with it. */
export default function cacheAppFiles() {}
