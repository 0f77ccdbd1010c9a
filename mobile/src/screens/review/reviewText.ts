export const REVIEW_OFFLINE_MESSAGE = 'Offline. Review decisions need a connection.';
