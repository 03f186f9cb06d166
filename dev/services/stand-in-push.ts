export const standInPush = {};
