const LETTERS_WITHOUT_MARKS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  ς: "σ",
  "’": "'",
};

/** Two labels with the same key name the same unit: case and spacing do not count. */
export const labelKeyOf = (label: string) => label.toLowerCase().replace(/\s+/g, " ").trim();

/** What a search compares: no case and no accents. Marks that are letters of their script, as in Thai, stay. */
export const searchKeyOf = (text: string) =>
  labelKeyOf(text.normalize("NFKD"))
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßæœøđðłıς’]/g, (letter) => LETTERS_WITHOUT_MARKS[letter] ?? letter);

/** Compared byte by byte, these put labels in natural order: each number is led by its count of digits. */
export function naturalKeyOf(label: string) {
  const counted = searchKeyOf(label).replace(/0*(\d+)/g, (_, digits: string) => {
    return String(digits.length).padStart(3, "0") + digits;
  });
  return `${counted}\u0001${labelKeyOf(label)}`;
}
