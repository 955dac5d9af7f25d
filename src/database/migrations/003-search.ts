export const CREATE_SEARCH = 'SELECT 1';
