export const SHARE_FAILURE_MESSAGE = 'The file couldn’t be made. Check your free storage, and try again.';
