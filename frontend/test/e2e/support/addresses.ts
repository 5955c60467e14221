export const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? '8082'}`;
export const API_URL = `http://localhost:${process.env.PORT ?? '8000'}`;
