import dayjs from 'dayjs';

/** Formats `timestamp` in the device's time zone: "3 Jan 2027". */
export default function formatDate(timestamp) {
    return dayjs(timestamp).format('D MMM YYYY');
}
