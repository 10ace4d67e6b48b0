export const PHONE_REDIRECT_URI = 'com.dropline.app:/oauth/callback';

export function getPreviewRedirectUri(previewUrl) {
  return `${previewUrl}/oauth/callback.html`;
}
