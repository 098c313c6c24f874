export const task = {};

export const taskErrors = {};
