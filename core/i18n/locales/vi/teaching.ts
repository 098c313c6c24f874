export const teaching = {};

export const teachingErrors = {};
