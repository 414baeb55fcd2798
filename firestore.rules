rules_version = '2';

// docs/data.md describes each path. Whatever no rule allows is denied.
service cloud.firestore {
    match /databases/{database}/documents {
        // Restates getProfileId in domain/profiles/profileIds.js.
        function getCallerId() {
            return hashing.sha256('profile:' + request.auth.uid).toHexString().lower()[0:32];
        }

        function isCaller(profileId) {
            return request.auth != null && profileId == getCallerId();
        }

        function getProfile(profileId) {
            return get(/databases/$(database)/documents/profiles/$(profileId)).data;
        }

        // A deleted account's token stays valid until it expires, so writes check the profile.
        function isActiveCaller(profileId) {
            return isCaller(profileId) && getProfile(profileId).deleting == false;
        }

        function hasExactFields(data, fields) {
            return data.keys().toSet() == fields.toSet();
        }

        function getChangedFields() {
            return request.resource.data.diff(resource.data).affectedKeys();
        }

        function isIntegerInRange(value, min, max) {
            return value is int && value >= min && value <= max;
        }

        function isNullableString(value, maxLength) {
            return value == null || (value is string && value.size() <= maxLength);
        }

        function isClientId(value) {
            return value is string && value.matches('[\\w-]{1,64}');
        }

        match /profiles/{profileId} {
            // Not `is int`: negating a zero time zone offset gives -0, which is stored as a double.
            function isUtcOffset(value) {
                return value is number && value == int(value) && value >= -720 && value <= 840;
            }

            function hasValidPreferences(profile) {
                return isNullableString(profile.pushToken, 4096)
                    && profile.notifyEnabled is bool
                    && profile.loadUnit in ['kg', 'lb']
                    && isUtcOffset(profile.utcOffsetMin);
            }

            allow get: if isCaller(profileId);
            allow update: if isCaller(profileId)
                && resource.data.deleting == false
                && getChangedFields().hasOnly(['pushToken', 'notifyEnabled', 'loadUnit', 'utcOffsetMin'])
                && hasValidPreferences(request.resource.data);

            match /badgeAwards/{awardId} {
                allow read: if isCaller(profileId);
            }

            match /results/{shareCode} {
                allow read: if isCaller(profileId);
            }

            match /clock/now {
                allow get: if isCaller(profileId);
                allow create, update: if isActiveCaller(profileId)
                    && request.resource.data == { 'serverTime': request.time };
            }
        }

        match /workouts/{workoutId} {
            allow read: if isCaller(resource.data.ownerId);
        }

        // Home's collection group query. It must filter on the caller's profileId.
        match /{parentPath=**}/participants/{participantId} {
            allow list: if isCaller(resource.data.profileId);
        }

        match /duels/{shareCode} {
            function getDuel() {
                return get(/databases/$(database)/documents/duels/$(shareCode)).data;
            }

            function getChildPath(collectionId, profileId) {
                return /databases/$(database)/documents/duels/$(shareCode)/$(collectionId)/$(profileId);
            }

            function isReadable(duel) {
                return duel.status != 'deleted';
            }

            // The deadline applies even when the scheduled close is late.
            function isActive(duel) {
                return duel.status in ['open', 'live'] && request.time < duel.deadline;
            }

            function isParticipant() {
                return request.auth != null && exists(getChildPath('participants', getCallerId()));
            }

            function canWriteAsParticipant(profileId) {
                return isActiveCaller(profileId) && isParticipant() && isActive(getDuel());
            }

            function getSessionEnd(duel) {
                return duel.liveStartAt + duration.value(duel.workout.durationSec, 's');
            }

            function isSessionRunning(duel) {
                return duel.liveStartAt != null && request.time < getSessionEnd(duel);
            }

            function isLobbyOpen(duel) {
                return duel.status == 'live' && duel.liveStartAt == null;
            }

            function isCurrentSession(sessionId) {
                return getDuel().status == 'live' && sessionId == getDuel().liveSessionId;
            }

            function opensLobby(before, after) {
                return isLobbyOpen(after)
                    && !isSessionRunning(before)
                    && isClientId(after.liveSessionId)
                    && after.liveSessionId != before.liveSessionId
                    && after.liveOpenedAt == request.time;
            }

            // liveStartAt is the send time plus 5 s, with 5 s of tolerance on each side.
            function startsSession(before, after) {
                return isLobbyOpen(before)
                    && getChangedFields().hasOnly(['liveStartAt'])
                    && after.liveStartAt is timestamp
                    && after.liveStartAt > request.time
                    && after.liveStartAt <= request.time + duration.value(10, 's')
                    && getSessionEnd(after) <= after.deadline;
            }

            function closesLobby(before, after) {
                return after.status == 'open'
                    && !isSessionRunning(before)
                    && [after.liveSessionId, after.liveOpenedAt, after.liveStartAt] == [null, null, null];
            }

            function deletesDuel(before, after) {
                return after.status == 'deleted'
                    && getChangedFields().hasOnly(['status'])
                    && !isLobbyOpen(before)
                    && !isSessionRunning(before);
            }

            function isHostTransition(before, after) {
                return opensLobby(before, after)
                    || startsSession(before, after)
                    || closesLobby(before, after)
                    || deletesDuel(before, after);
            }

            // No `list`: the share code is the only credential for reading a duel.
            allow get: if resource == null || isReadable(resource.data);
            allow update: if isActive(resource.data)
                && isActiveCaller(resource.data.hostId)
                && getChangedFields().hasOnly(['status', 'liveSessionId', 'liveOpenedAt', 'liveStartAt'])
                && isHostTransition(resource.data, request.resource.data);

            match /participants/{profileId} {
                allow read: if isReadable(getDuel());
                allow create: if isActiveCaller(profileId)
                    && isActive(getDuel())
                    && !getDuel().isFull
                    && request.resource.data == {
                        'profileId': profileId,
                        'name': getProfile(profileId).displayName,
                        'joinedAt': request.time,
                        'active': true,
                        'badges': [],
                        'finalRank': null
                    };
            }

            // The result functions restate validateResult.js and getSortKey.js in domain/scores/.
            match /scores/{profileId} {
                function isAmrapResult(score, duel) {
                    return [score.finished, score.timeSec, score.reps] == [true, null, null]
                        && isIntegerInRange(score.rounds, 0, 999)
                        && isIntegerInRange(score.extraReps, 0, duel.repsPerRound - 1)
                        && score.sortKey == 0 - (score.rounds * duel.repsPerRound + score.extraReps);
                }

                function isFinishedResult(score, duel) {
                    return [score.finished, score.reps, score.rounds, score.extraReps] == [true, null, null, null]
                        && isIntegerInRange(score.timeSec, 1, duel.workout.durationSec)
                        && score.sortKey == score.timeSec;
                }

                function isCappedResult(score, duel) {
                    return [score.finished, score.timeSec, score.rounds, score.extraReps] == [false, null, null, null]
                        && isIntegerInRange(score.reps, 0, 9999)
                        && score.reps <= duel.totalReps
                        && score.sortKey == 100000 - score.reps;
                }

                function hasValidResult(score, duel) {
                    return duel.workout.format == 'AMRAP'
                        ? isAmrapResult(score, duel)
                        : (isFinishedResult(score, duel) || isCappedResult(score, duel));
                }

                function isValidScore(score) {
                    return hasExactFields(score, [
                            'id', 'duelId', 'profileId', 'finished', 'timeSec', 'reps', 'rounds', 'extraReps',
                            'sortKey', 'submittedAt', 'mode', 'submissionId', 'replacesSubmissionId'
                        ])
                        && [score.id, score.duelId, score.profileId] == [profileId, shareCode, profileId]
                        && score.mode in ['solo', 'live']
                        && score.sortKey is int
                        && isClientId(score.submissionId)
                        && hasValidResult(score, getDuel());
                }

                function changesResult() {
                    return getChangedFields().hasAny(['finished', 'timeSec', 'reps', 'rounds', 'extraReps']);
                }

                function isFirstSubmission(score) {
                    return score.replacesSubmissionId == null && score.submittedAt == request.time;
                }

                // Naming the replaced submission stops a stale queued score from overwriting an edit.
                function isNextSubmission(before, after) {
                    return after.replacesSubmissionId == before.submissionId
                        && after.submissionId != before.submissionId
                        && after.submittedAt == (changesResult() ? request.time : before.submittedAt);
                }

                allow read: if isReadable(getDuel());
                allow create: if canWriteAsParticipant(profileId)
                    && isValidScore(request.resource.data)
                    && isFirstSubmission(request.resource.data);
                allow update: if canWriteAsParticipant(profileId)
                    && isValidScore(request.resource.data)
                    && isNextSubmission(resource.data, request.resource.data);
            }

            match /scoreDetails/{profileId} {
                // Rules have no loops, so the elements are checked as text. hasAny rejects digit strings.
                function hasOnlySeconds(values) {
                    let text = values.join(',');
                    return text.matches('\\d{1,5}(,\\d{1,5})*')
                        && text.split(',').size() == values.size()
                        && !values.hasAny(text.split(','));
                }

                function isValidDetails(details) {
                    return hasExactFields(details, ['profileId', 'note', 'splitsSec'])
                        && details.profileId == profileId
                        && isNullableString(details.note, 140)
                        && details.splitsSec is list
                        && details.splitsSec.size() <= 999
                        && (details.splitsSec == [] || hasOnlySeconds(details.splitsSec));
                }

                allow get: if isCaller(profileId) && isReadable(getDuel());
                allow read: if isParticipant() && isReadable(getDuel());
                allow create, update: if canWriteAsParticipant(profileId)
                    && isValidDetails(request.resource.data)
                    && existsAfter(getChildPath('scores', profileId));
            }

            match /presence/{profileId} {
                function isValidPresence(presence) {
                    return hasExactFields(presence, ['profileId', 'sessionId', 'ready', 'rounds', 'finishSec', 'done'])
                        && presence.profileId == profileId
                        && isCurrentSession(presence.sessionId)
                        && presence.ready is bool
                        && presence.done is bool
                        && isIntegerInRange(presence.rounds, 0, 999)
                        && (presence.finishSec == null
                            || isIntegerInRange(presence.finishSec, 1, getDuel().workout.durationSec));
                }

                allow read: if isParticipant() && isReadable(getDuel());
                allow create, update: if canWriteAsParticipant(profileId)
                    && isValidPresence(request.resource.data);
                allow delete: if isCaller(profileId);
            }

            match /heartbeats/{profileId} {
                // At most 500 profile ids of 32 characters.
                function isProfileIdList(values) {
                    return values is list && values.size() <= 500 && values.join('').size() <= 500 * 32;
                }

                function isValidHeartbeat(heartbeat) {
                    return hasExactFields(heartbeat, ['profileId', 'sessionId', 'heartbeatAt', 'disconnectedIds'])
                        && heartbeat.profileId == profileId
                        && isCurrentSession(heartbeat.sessionId)
                        && heartbeat.heartbeatAt == request.time
                        && (heartbeat.disconnectedIds == []
                            || (profileId == getDuel().hostId && isProfileIdList(heartbeat.disconnectedIds)));
                }

                allow read: if isParticipant() && isReadable(getDuel());
                allow create, update: if canWriteAsParticipant(profileId)
                    && isValidHeartbeat(request.resource.data);
                allow delete: if isCaller(profileId);
            }
        }
    }
}
