// The phone app never starts from a server-rendered page.
export const getPrerenderedBoard = () => undefined;
export const removePrerenderedPage = () => ({ wasJoinTapped: false });
