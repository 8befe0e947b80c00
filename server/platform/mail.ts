import { createTransport } from "nodemailer";
import type { Settings } from "./settings";
import type { Tasks } from "./tasks";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends through the operator's SMTP server, if there is one. Nothing waits for a mail or depends on it. */
export function createMailer({ smtpUrl, mailFrom }: Settings, publicUrl: string, tasks: Tasks) {
  const transport = smtpUrl ? createTransport(smtpUrl) : undefined;
  const from = mailFrom ?? `Residential Intercom <intercom@${new URL(publicUrl).hostname}>`;
  return {
    enabled: transport !== undefined,
    send(mail: Mail) {
      if (transport) void tasks.run(() => transport.sendMail({ from, ...mail }));
    },
  };
}

export type Mailer = ReturnType<typeof createMailer>;
