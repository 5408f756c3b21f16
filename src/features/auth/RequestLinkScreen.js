import { SendEmailForm } from './components/SendEmailForm.js';
import { sendSignInLink } from './services.js';

export function RequestLinkScreen() {
  return (
    <SendEmailForm
      title="Sign in with a link"
      message="No password needed. If you’re new, the link creates your account."
      buttonLabel="Send sign-in link"
      sentMessage="Open the link we sent to finish signing in."
      sendEmail={sendSignInLink}
    />
  );
}
