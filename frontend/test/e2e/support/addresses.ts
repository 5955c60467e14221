export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${process.env.PORT ?? '8000'}`;
