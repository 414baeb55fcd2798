import { randomBytes, randomUUID } from 'node:crypto';
import createParticipant from '../../domain/duels/createParticipant.js';
import { computeDeadline } from '../../domain/duels/deadline.js';
import { createShareCode, SHARE_CODE_LENGTH } from '../../domain/duels/shareCode.js';
import getReminderTime from '../../domain/notifications/getReminderTime.js';
import countTotalReps from '../../domain/workouts/countTotalReps.js';
import getRepsPerRound from '../../domain/workouts/repsPerRound.js';
import { database, getDuelRef } from '../database.js';
import NO_SESSION_FIELDS from '../../domain/live/noSessionFields.js';

/**
 * Adds a duel, its workout and its host's participant row to `batch`, and returns the share code.
 * The commit fails with a conflict if that code has ever been used.
 */
export default function writeNewDuel(batch, { host, request, now }) {
    const { workout, deadlineHours, expectedAthletes } = request;
    const shareCode = createShareCode(randomBytes(SHARE_CODE_LENGTH));
    const workoutId = randomUUID();
    const createdAt = new Date(now);
    const deadline = computeDeadline(now, deadlineHours);
    const remindAt = getReminderTime(now, deadline);

    batch.create(database.collection('workouts').doc(workoutId), {
        ...workout,
        id: workoutId,
        ownerId: host.id,
        createdAt,
    });
    batch.create(getDuelRef(shareCode), {
        formatVersion: 1,
        id: shareCode,
        shareCode,
        workoutId,
        workout,
        repsPerRound: getRepsPerRound(workout),
        totalReps: countTotalReps(workout),
        hostId: host.id,
        hostName: host.displayName,
        status: 'open',
        deadline: new Date(deadline),
        remindAt: remindAt === null ? null : new Date(remindAt),
        expectedAthletes,
        isFull: false,
        ...NO_SESSION_FIELDS,
        winnerId: null,
        createdAt,
        closedAt: null,
    });
    batch.create(
        getDuelRef(shareCode).collection('participants').doc(host.id),
        createParticipant(host, createdAt),
    );
    return shareCode;
}
