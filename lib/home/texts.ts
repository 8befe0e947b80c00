export const homeTexts = {
  switchSite: "{{name}}, switch site",
  sites: "Your sites",
  ringsForAll: "Calls from all of them ring here, whichever is showing.",
  welcome: {
    title: "Welcome, {{name}}",
    question: "How would you like to start?",
    more: "Something else",
  },
  how: {
    title: "How it works",
    scan: "A visitor scans the QR code at your door. They need no app.",
    ring: "The people you choose ring, one after another.",
    open: "Whoever answers talks to them, and can open the gate.",
  },
  enterCode: "Enter a code",
  enterCodeHint: "Join your building, your family or your hotel",
  createSite: "Create a site",
  createSiteHint: "Set up a home, a condominium or a hotel",
} as const;
