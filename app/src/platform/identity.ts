import { APP_RETURN_URL, WEB_RETURN_PATH, type ProviderId } from '@hvac/core/protocol/terms';
import { AuthRequest, ResponseType } from 'expo-auth-session';
import { Platform } from 'react-native';

/**
 * Shows the provider's own page and returns its identity token, or null when the user backs out. Apple and Google
 * return only to an HTTPS address, so the server sends the user there and relays the reply.
 */
export async function requestIdToken(serverUrl: string, provider: ProviderId, nonce: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId: 'hvac-cert',
    responseType: ResponseType.IdToken,
    usePKCE: false,
    redirectUri: Platform.OS === 'web' ? serverUrl + WEB_RETURN_PATH : APP_RETURN_URL,
    extraParams: { nonce },
  });
  const result = await request.promptAsync({ authorizationEndpoint: `${serverUrl}/auth/start/${provider}` });
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (['access_denied', 'user_cancelled_authorize'].includes(result.params.error ?? '')) return null;
  const idToken = result.type === 'success' && result.params.id_token;
  if (!idToken) throw new Error("Sign-in didn't finish. Try again.");
  return idToken;
}
