export const PREVIEW_URL = `http://localhost:${process.env.PREVIEW_PORT ?? '8082'}`;
export const API_URL = `http://localhost:${process.env.PORT ?? '8000'}`;
export const INBOX_URL = `http://127.0.0.1:${process.env.MAIL_HTTP_PORT ?? '8025'}/messages`;
