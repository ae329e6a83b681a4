export const reviewsMessages = {};
