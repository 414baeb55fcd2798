import getAwardId from '../../domain/badges/getAwardId.js';
import { getProfileRef } from '../database.js';

/** Adds the difference from `participant.badges` to `badges` to `writer`, a batch or transaction. */
export default function writeBadgeAwards(writer, { duelId, participant, badges, now }) {
    const { profileId, badges: previousBadges } = participant;
    const getAwardRef = (badgeCode) =>
        getProfileRef(profileId).collection('badgeAwards').doc(getAwardId({ badgeCode, duelId }));

    for (const badgeCode of badges.filter((code) => !previousBadges.includes(code))) {
        const award = { profileId, badgeCode, duelId, awardedAt: new Date(now) };
        writer.set(getAwardRef(badgeCode), award);
    }
    for (const badgeCode of previousBadges.filter((code) => !badges.includes(code))) {
        writer.delete(getAwardRef(badgeCode));
    }
}
