import { createTransport } from "nodemailer";
import type { Settings } from "./settings";
import type { Tasks } from "./tasks";

interface Mail {
  to: string;
  subject: string;
  text: string;
}

// One import can invite thousands of people, whose mails then queue for a few connections.
function pooled(smtpUrl: string) {
  const url = new URL(smtpUrl);
  if (!url.searchParams.has("pool")) url.searchParams.set("pool", "true");
  return url.href;
}

/** Sends through the operator's SMTP server, if there is one. Nothing waits for a mail or depends on it. */
export function createMailer({ smtpUrl, mailFrom }: Settings, publicUrl: string, tasks: Tasks) {
  const transport = smtpUrl ? createTransport(pooled(smtpUrl)) : undefined;
  const from = mailFrom ?? `Residential Intercom <intercom@${new URL(publicUrl).hostname}>`;
  return {
    enabled: transport !== undefined,
    send(mail: Mail) {
      if (transport) void tasks.run(() => transport.sendMail({ from, ...mail }));
    },
    /** Mails that are being sent go out, and those still in the queue are dropped. */
    close: () => transport?.close(),
  };
}
