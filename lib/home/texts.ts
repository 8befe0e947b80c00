export const homeTexts = {
  switchSite: "{{name}}, switch site",
  sites: "Your sites",
  ringsForAll: "You are rung for all of them, whichever is showing.",
  welcome: {
    title: "Welcome, {{name}}",
    question: "How would you like to start?",
    more: "Something else",
  },
  enterCode: "Enter a code",
  enterCodeHint: "Join your building, your family or your hotel",
  createSite: "Create a site",
  createSiteHint: "Set up a home, a condominium or a hotel",
} as const;
