export const consults = {};
