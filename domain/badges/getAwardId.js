export default function getAwardId({ badgeCode, duelId }) {
    return `${badgeCode}_${duelId}`;
}
