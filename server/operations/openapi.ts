import { z } from "zod";
import { endpointsByArea } from "@shared/api/catalog";
import type { Endpoint } from "@shared/api/endpoint";
import { errorStatuses } from "@shared/api/errors";
import packageJson from "../../package.json";

/** As it travels: a request before its checks change it, and a reply after it is encoded. */
export function wireSchemaOf(schema: z.ZodType) {
  const { $schema, ...wire } = z.toJSONSchema(schema, { io: "input" });
  return wire;
}

export const failureSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(errorStatuses)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export const successStatusOf = ({ response, status }: Endpoint) => (response ? (status ?? 200) : 204);

const PARAMETER = /:(\w+)/g;

const jsonContent = (schema: z.ZodType) => ({ "application/json": { schema: wireSchemaOf(schema) } });

function parametersOf({ path, query }: Endpoint) {
  const inPath = [...path.matchAll(PARAMETER)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string" },
  }));
  const { properties = {}, required = [] } = query ? wireSchemaOf(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(area: string, name: string, endpoint: Endpoint) {
  const { summary, body, upload, response } = endpoint;
  const content = upload ? { [upload]: { schema: { type: "string" } } } : body && jsonContent(body);
  return {
    operationId: `${area}.${name}`,
    tags: [area],
    summary,
    security: endpoint.public ? [] : [{ accessToken: [] }],
    parameters: parametersOf(endpoint),
    requestBody: content && { required: true, content },
    responses: {
      [successStatusOf(endpoint)]: { description: "Success", content: response && jsonContent(response) },
      default: { $ref: "#/components/responses/failure" },
    },
  };
}

export function openApiDocument(publicUrl: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [area, endpoints] of Object.entries(endpointsByArea)) {
    for (const [name, endpoint] of Object.entries(endpoints)) {
      const operations = (paths[endpoint.path.replace(PARAMETER, "{$1}")] ??= {});
      operations[endpoint.method.toLowerCase()] = operationOf(area, name, endpoint);
    }
  }
  return {
    openapi: "3.1.0",
    info: { title: "Residential Intercom", version: packageJson.version, description: packageJson.description },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer", bearerFormat: "JWT" } },
      responses: { failure: { description: "A refusal or a failure", content: jsonContent(failureSchema) } },
    },
  };
}
