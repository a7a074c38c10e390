export default {
  signIn: "Sign in",
  signedIn: "Hi, {{name}}! You're signed in.",
  yourAccount: "Your account",
  guest: {
    title: "You're a guest",
    text: "Sign in to post, reply and follow your neighbours.",
  },
  membersOnly: {
    title: "Sign in to see this",
    text: "All you need is your email.",
  },
  email: {
    title: "Join your neighbourhood",
    text: "Sign in or create an account with your email. It's free, with no password.",
    label: "Email",
    hint: "We'll send you a 6-digit code.",
    invalid: "Enter an address like name@example.com.",
    submit: "Send me the code",
    privacy: "No one else sees your email. We only use it to send the code.",
  },
  code: {
    title: "Check your email",
    text: "Enter the code we sent to",
    label: "6-digit code",
    hint: "It lasts 10 minutes. If it doesn't arrive, check your spam folder.",
    autoSubmit: "It is sent as soon as you enter the last digit.",
    verifying: "Checking",
    resend: "Send a new code",
    resendIn: "New code in {{seconds}} s",
    resent: "We sent you a new code.",
    editEmail: "Use another email",
  },
  profile: {
    title: "What's your name?",
    text: "Use your own name or a nickname.",
    submit: "Create my account",
  },
  name: {
    label: "Name",
    hint: "This is how your neighbours see you.",
    errors: {
      length: "Use {{min}} to {{max}} characters.",
      no_letters: "Include at least one letter or number.",
      reserved: "That name could be mistaken for Altiro or an agency.",
    },
  },
  rules: {
    title: "Community rules",
    respect: "Be respectful. No harassment, hate or sexual content.",
    truth: "Share what you saw, with no rumours or ads.",
    privacy: "Don't post anyone's personal details.",
    emergencies:
      "No authority reads this. In an emergency, call 131, 132 or 133.",
    accept: "I accept the rules",
    required: "Accept the rules to continue.",
  },
  ownProfile: {
    title: "Your profile",
    hint: "Your posts and followers",
  },
  editProfile: {
    title: "Edit profile",
    removePhoto: "Remove photo",
    saved: "Your profile is saved.",
    discard: {
      title: "Discard your changes?",
      text: "Your profile will stay as it was.",
      action: "Discard",
      cancel: "Keep editing",
    },
  },
  blocked: {
    title: "Blocked people",
    text: "You don't see their posts, and they don't see yours.",
    empty: {
      title: "You haven't blocked anyone",
      text: "If someone bothers you, you can block them from their profile.",
    },
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    text: "Your drafts will be removed from this phone. We'll email you a code when you want to come back.",
    done: "You're signed out.",
  },
  deletion: {
    action: "Delete my account",
    title: "Delete your account?",
    text: "Your profile, posts, replies, reactions, photos and followers disappear now and are erased for good within a day. This can't be undone.",
    done: "Your account is deleted.",
  },
  errors: {
    session_expired: "Your session ended. Sign in again.",
    not_authenticated: "Sign in to continue.",
    permission_denied: "Your account isn't allowed to do this.",
    account_suspended:
      "This account is suspended for breaking the community rules.",
    code_incorrect: "That's not the code. Check the latest email we sent.",
    code_expired: "That code has expired or was already used. Get a new one.",
    code_attempts_exceeded: "Too many tries with this code. Get a new one.",
    code_hourly_limit:
      "We already sent 5 codes to this email in an hour. You can ask again at {{resetClockTime}}.",
    code_daily_limit:
      "We already sent 15 codes to this email in a day. The limit resets: {{resetTime}}.",
    code_client_limit:
      "Too many codes were requested from your network. You can ask again at {{resetClockTime}}.",
    verify_client_limit:
      "There were too many tries from your network. You can try again at {{resetClockTime}}.",
    email_refused: "We can't send email to that address. Check it.",
    email_unavailable: "We couldn't send the email. Try again.",
    photo_invalid: "That file isn't a photo we can read. Choose another.",
    photo_too_large: "The photo is over 10 MB. Choose another.",
    photo_too_many_pixels: "The photo is over 50 megapixels. Choose another.",
    photo_unavailable: "The photo has to be uploaded again. Try again.",
    storage_unavailable: "We couldn't save the photo. Try again.",
    upload_limit:
      "You reached the limit of 60 photos an hour. You can upload more at {{resetClockTime}}.",
  },
};
