export default {
  inputLabel: "Question for the assistant",
  placeholder: "Ask Altiro…",
  send: "Send question",
  counter: "{{length}}/{{limit}}",
  tooLong: "Shorten your question: {{length}}/{{limit}}",
  pending: "Checking the data…",
  closeAnswer: "Close answer",
  offline: {
    placeholder: "Go online to ask",
    title: "In an emergency?",
    text: "Phone numbers and what to do, offline",
  },
  suggestions: {
    earthquake: "Was that a quake?",
    rain: "Rain tomorrow?",
    pharmacy: "On-duty pharmacy",
    subway: "How is the Metro?",
    restriction: "Can I drive today?",
    dollar: "Dollar rate",
    fuel: "Cheapest fuel",
  },
  screenInCity: "{{label}} in {{city}}",
  screens: {
    earthquake: "See earthquakes",
    weather: "See the weather",
    fuel: "See prices",
    subway: "See the Metro",
    restriction: "See restrictions",
    traffic: "See traffic",
    pharmacy: "See pharmacies",
    movies: "See listings",
    indicators: "See indicators",
    news: "See the news",
    emergency: "Safety guide",
  },
  summary: {
    title: "Daily summary",
    open: "Full summary · Headlines in Spanish",
    description: "Altiro writes it every morning at 07:00. Informational only.",
    stories: "Most covered, in Spanish",
    outlets: "In {{count}} outlets",
    earthquakes: "Notable earthquakes",
    indicators: "Indicators",
  },
  errors: {
    question_limit:
      "You have asked your 20 questions for today. They reset: {{resetTime}}.",
    question_address_limit:
      "Your network reached its daily limit of questions. It resets: {{resetTime}}.",
    answer_failed:
      "I could not answer. Try again: this question does not count toward your limit.",
  },
};
