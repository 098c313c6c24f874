export const request = {};

export const requestErrors = {};
