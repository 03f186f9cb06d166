export const standInBilling = {};
