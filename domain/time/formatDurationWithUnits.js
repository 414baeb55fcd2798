/** Formats `totalSec` as "12 min 34 s", omitting a component that is zero. */
export default function formatDurationWithUnits(totalSec) {
    const minutes = Math.floor(totalSec / 60);
    const seconds = totalSec % 60;
    if (minutes === 0) return `${seconds} s`;
    return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
