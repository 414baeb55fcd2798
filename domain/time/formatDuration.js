const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats `totalSec` as "9:00", or as "1:40:05" from one hour up. */
export default function formatDuration(totalSec) {
    const hours = Math.floor(totalSec / 3600);
    const minutes = Math.floor((totalSec % 3600) / 60);
    const seconds = padTwoDigits(totalSec % 60);
    return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
