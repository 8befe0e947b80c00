import { SMTPServer } from "smtp-server";
import { text } from "node:stream/consumers";

const fromQuotedPrintable = (encoded) =>
  Buffer.from(
    encoded.replace(/=\r\n/g, "").replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    "latin1",
  ).toString();

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const [headers, ...body] = (await text(stream)).split("\r\n\r\n");
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ to, headers, text: fromQuotedPrintable(body.join("\r\n\r\n")) });
      accept();
    },
  });
  await new Promise((resolve) => smtp.listen(0, "127.0.0.1", resolve));
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo: (address) => received.filter(({ to }) => to.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
