export default {
  tagline: "What is happening in Chile, right away.",
  location: {
    title: "Where are you?",
    text: "So we can show you what is nearby.",
    pickCity: "Pick my city",
  },
  entry: {
    title: "All set",
    text: "We'll show you what is happening in {{name}}.",
    guest: "Continue as guest",
    signIn: "Sign in",
  },
  benefits: {
    alerts: {
      title: "Earthquakes and weather",
      text: "We tell you when it matters",
    },
    services: {
      title: "Pharmacies, Metro and fuel",
      text: "What you need, near you",
    },
    community: {
      title: "Your neighbourhood",
      text: "Posts that last 24 hours",
    },
    weather: {
      title: "Your local weather",
      text: "It follows you when you travel",
    },
    distance: {
      title: "Real distances",
      text: "To the on-duty pharmacy and to each earthquake",
    },
    privacy: {
      title: "Only while the app is open",
      text: "We never store your exact location",
    },
    guest: {
      title: "Without an account",
      text: "All the information, the alerts and the assistant",
    },
    member: {
      title: "With your email",
      text: "You can also post, reply and follow your neighbours",
    },
  },
};
