interface Channel<Message> {
  name: string;
  /** Never set: it only carries the message's type. */
  message?: Message;
}

export const channel = <Message>(name: string): Channel<Message> => ({ name });

/** Carries JSON between servers. A message can be lost, so nothing may depend on one arriving. */
export interface Bus {
  /** To the server named, or else to all of them, this one included. */
  publish<Message>(channel: Channel<Message>, message: Message, serverId?: string): void;
  subscribe<Message>(channel: Channel<Message>, listener: (message: Message) => unknown): void;
  close(): Promise<void>;
}

/** Heard on a server whose link to the others is back after a gap, in which it may have missed messages. */
export const busRestored = channel<null>("bus.restored");
