export const subscriptionTexts = {
  title: "Subscription",
  plans: { basic: "Basic", plus: "Plus" },
  status: {
    active: {
      title: "{{plan}} until {{renewsOn}}",
      manager: "Unless it is renewed, gates stop on {{stopsOn}}.",
      member: "A manager renews it. If not, gates stop on {{stopsOn}}.",
    },
    grace: {
      title: "{{plan}} ran out on {{renewsOn}}",
      manager: "Renew it, or gates stop on {{stopsOn}}.",
      member: "Ask a manager to renew it, or gates stop on {{stopsOn}}.",
    },
    expired: {
      title: "Subscription expired",
      manager: "Gates stopped on {{stopsOn}}. Visitors' calls still ring.",
      member: "Gates stopped on {{stopsOn}}, until a manager renews it. Visitors' calls still ring.",
    },
  },
  features: {
    calls: "Visitors' calls, always",
    gates: "Opening gates",
    invitations: "Invitations",
    alerts: "Alerts",
    hotel: "Reservations and service calls",
  },
  current: "Current plan",
  buy: "Buy {{plan}}",
  restore: "Restore purchase",
  restored: "Restored: {{title}}",
  nothingToRestore: "There is no active purchase to restore",
  outcomes: {
    succeeded: "Thank you. The plan is active for 30 days.",
    failed: "The purchase failed. Nothing has changed.",
    cancelled: "The purchase was cancelled",
  },
  local: {
    notice: "This is a test store: nothing is charged.",
    command: "The next purchase",
    succeeded: "Succeeds",
    failed: "Fails",
    cancelled: "Is cancelled",
  },
  manual: "Plans on this server are set by its operator. Ask them to change or renew yours.",
  managersOnly: "Only a manager of this site can change its plan.",
} as const;
