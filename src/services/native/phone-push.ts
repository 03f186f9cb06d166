export const phonePush = {};
