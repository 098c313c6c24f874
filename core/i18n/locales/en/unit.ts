export const unit = {};

export const unitErrors = {};
