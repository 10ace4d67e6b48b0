export const API_HEADERS = {
  'Dropline-Api-Version': '1',
  'Cache-Control': 'no-store',
};
