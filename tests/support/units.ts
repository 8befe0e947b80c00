/** The labels on every page of a site's list of units, or of rooms. */
export async function allLabels(person, site, query = {}, list = "units") {
  const labels = [];
  let cursor;
  do {
    const page = await person.get(
      `/sites/${site.id}/${list}?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`,
    );
    labels.push(...page.items.map(({ label }) => label));
    cursor = page.nextCursor;
  } while (cursor);
  return labels;
}

export const labelsFile = (labels) => ["label", ...labels].join("\n");

/** An import file of flats numbered from 1. */
export const flatsFile = (count, name = "Flat") =>
  labelsFile(Array.from({ length: count }, (_, index) => `${name} ${index + 1}`));
