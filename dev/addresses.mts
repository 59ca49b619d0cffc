// The development stack listens on consecutive ports from DEV_PORT. See also server/dev/stack.py.
export const API_PORT = Number(process.env.DEV_PORT ?? 8000);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const MAIL_SINK_URL = `http://127.0.0.1:${API_PORT + 2}`;
export const SSO_ISSUER_URL = `http://127.0.0.1:${API_PORT + 3}`;
