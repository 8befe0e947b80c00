export const permissionTexts = {
  title: "Permissions",
  search: "Search people or units",
  residents: "All residents",
  residentsHint: "Also those who move in later",
  features: { alerts: "Send alerts", invitations: "Make invitations" },
  toggle: "{{permission}} for {{holder}}",
  implied: "Comes with their role",
} as const;
