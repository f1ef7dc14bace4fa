export const DEV_SECRET = 'for development only, never for a release';
