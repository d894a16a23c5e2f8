/** The path of the preview's origin under which Vite proxies the API. */
export const API_PATH = '/api';
