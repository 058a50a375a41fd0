import { Redirect } from 'expo-router';

/** Where the provider sends a browser back to. The session service has already read the address. */
export default function SignInRoute() {
  return <Redirect href="/settings" />;
}
