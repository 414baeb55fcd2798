const NO_SESSION_FIELDS = { liveSessionId: null, liveOpenedAt: null, liveStartAt: null };

export default NO_SESSION_FIELDS;
