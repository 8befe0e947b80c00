/** A LIKE pattern for values that hold this text, whose own `%` and `_` stay plain characters. */
export const containing = (text: string) => `%${text.replace(/[\\%_]/g, "\\$&")}%`;
