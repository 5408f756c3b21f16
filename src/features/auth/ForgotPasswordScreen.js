import { SendEmailForm } from './components/SendEmailForm.js';
import { sendPasswordReset } from './services.js';

export function ForgotPasswordScreen() {
  return (
    <SendEmailForm
      title="Reset your password"
      message="We’ll email you a link to choose a new one."
      buttonLabel="Send reset link"
      sentMessage="If that address has an account, a reset link is on its way."
      sendEmail={sendPasswordReset}
    />
  );
}
