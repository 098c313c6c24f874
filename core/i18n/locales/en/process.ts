export const process = {};

export const processErrors = {};
