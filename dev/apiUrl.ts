/** The end-to-end tests store their own server's address; `npm run dev` passes a port. */
export const API_URL =
  localStorage.getItem('apiUrl') ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
