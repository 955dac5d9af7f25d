export const CREATE_JOBS = 'SELECT 1';
