export const homeCare = {};
