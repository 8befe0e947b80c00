import escapeHtml from "escape-html";
import type { z } from "zod";
import { endpointsByArea } from "@shared/api/catalog";
import type { Endpoint } from "@shared/api/endpoint";
import { clientFrameSchema } from "@shared/socket/frames";
import { failureSchema, successStatusOf, wireSchemaOf } from "./openapi";

type Schema = z.core.JSONSchema.JSONSchema;

/** A schema written as a TypeScript type, which is shorter and easier to read. */
function outline(schema: Schema | boolean | undefined, indent = ""): string {
  if (typeof schema !== "object") return "unknown";
  const values = schema.enum ?? ("const" in schema ? [schema.const] : undefined);
  if (values) return values.map((value) => JSON.stringify(value)).join(" | ");
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.map((choice) => outline(choice, indent)).join(" | ");
  if (schema.type === "array") return `[${[schema.items].flat().map((item) => outline(item, indent))}]`;
  if (!schema.properties) return schema.format ?? [schema.type ?? "unknown"].flat().join(" | ");
  const inner = `${indent}  `;
  const fields = Object.entries(schema.properties).map(
    ([name, field]) => `${inner}${name}${schema.required?.includes(name) ? "" : "?"}: ${outline(field, inner)}\n`,
  );
  return `{\n${fields.join("")}${indent}}`;
}

const shape = (title: string, schema: z.ZodType | undefined) =>
  schema ? `<h3>${title}</h3><pre>${escapeHtml(outline(wireSchemaOf(schema)))}</pre>` : "";

const entry = (endpoint: Endpoint) => `<details>
<summary><code>${endpoint.method} ${endpoint.path}</code><br>${escapeHtml(endpoint.summary)}</summary>
<p>${endpoint.public ? "Needs no sign-in" : "Needs an access token"}. Answers ${successStatusOf(endpoint)}.
${endpoint.upload ? `The body is a <code>${endpoint.upload}</code> file.` : ""}</p>
${shape("Query", endpoint.query)}${shape("Body", endpoint.body)}${shape("Reply", endpoint.response)}
</details>`;

const titleOf = (area: string) => area.replace(/[A-Z]/g, " $&").replace(/^qr|^./, (start) => start.toUpperCase());

const section = ([area, endpoints]: [string, Record<string, Endpoint>]) =>
  `<h2>${titleOf(area)}</h2>${Object.values(endpoints).map(entry).join("")}`;

export const referencePage = () => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Residential Intercom API</title>
<style>
body { font: 16px/1.5 system-ui, sans-serif; max-width: 48rem; margin: auto; padding: 1rem }
details { border-top: 1px solid #8884; padding: 0.6rem 0 }
summary { cursor: pointer; overflow-wrap: anywhere }
summary code { font-weight: 700 }
h3 { font-size: 1rem; margin-bottom: 0 }
pre { background: #8882; border-radius: 8px; padding: 0.75rem; white-space: pre-wrap }
</style>
<main>
<h1>Residential Intercom API</h1>
<p>Send JSON, with <code>Authorization: Bearer &lt;accessToken&gt;</code>. A field marked <code>?</code> may be left out.
The <a href="/openapi.json">OpenAPI document</a> also has each field's limits.</p>
${shape("Any failure", failureSchema)}
${Object.entries(endpointsByArea).map(section).join("")}
<h2>The socket at <code>/ws</code></h2>
${shape("Frames from a client", clientFrameSchema)}
</main>
</html>`;
