export const permissionTexts = {
  title: "Permissions",
  search: "Search people or units",
  who: "Who",
  residents: "All residents",
  residentsHint: "Now and later",
  features: { alerts: "Send alerts", invitations: "Invite visitors" },
  toggle: "{{permission}} for {{holder}}",
  implied: "Comes with their role",
  legend: "A tick comes with being a manager, or from All residents.",
  hotelLegend: "A tick comes with being a manager. A guest's doors are set on their reservation.",
  pager: {
    shown_one: "Column {{first}} of {{total}}",
    shown_other: "Columns {{first}}–{{last}} of {{total}}",
    earlier: "Earlier columns",
    later: "Later columns",
  },
} as const;
