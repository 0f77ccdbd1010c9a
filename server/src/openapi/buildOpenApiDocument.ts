import {
  assessmentSchema,
  createKeyedRecord,
  errorResponseSchema,
  incidentSchema,
  memberSchema,
  municipalitySchema,
  ROUTES,
  type RouteDefinition,
} from '@aftermark/domain';
import { z } from 'zod';
import { version } from '../../package.json';
import { SESSION_COOKIE_NAME } from '../auth/sessionCookie';

/** Schemas that several responses share. The document defines each once. */
const COMPONENT_SCHEMAS: Record<string, z.ZodType> = {
  Assessment: assessmentSchema,
  Error: errorResponseSchema,
  Incident: incidentSchema,
  Member: memberSchema,
  Municipality: municipalitySchema,
};

/** OpenAPI 3.1 uses JSON Schema 2020-12, which zod generates. */
function toJsonSchema(schema: z.ZodType, definedComponent?: string): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    // Responses are the input of the client's parser, as requests are of the server's.
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      if (jsonSchema.format) delete jsonSchema.pattern;
      const name = Object.keys(COMPONENT_SCHEMAS).find(key =>
        Object.is(COMPONENT_SCHEMAS[key], zodSchema),
      );
      if (!name || name === definedComponent) return;
      for (const key of Object.keys(jsonSchema)) delete jsonSchema[key];
      jsonSchema.$ref = `#/components/schemas/${name}`;
    },
  });
  return jsonSchema;
}

function describeContent(
  schema: z.ZodType | undefined,
  mediaTypes: readonly string[] = [],
): object {
  if (schema) return { 'application/json': { schema: toJsonSchema(schema) } };
  return createKeyedRecord(mediaTypes, () => ({}));
}

function describeParameters(
  location: 'path' | 'query',
  objectSchema: z.ZodObject | undefined,
): object[] {
  const { properties = {}, required = [] } = objectSchema ? toJsonSchema(objectSchema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeAccess(access: RouteDefinition['access']): object {
  if (access === 'public') return { security: [] };
  if (access === 'session')
    return { description: 'Works for any role, also without an active license.' };
  return { description: `Roles: ${access.join(', ')}. Requires an active license.` };
}

function describeOperation(operationId: string, route: RouteDefinition): object {
  const { body, uploadType } = route;
  return {
    operationId,
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    ...describeAccess(route.access),
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: (body ?? uploadType) && {
      required: true,
      content: describeContent(body, uploadType ? [uploadType] : []),
    },
    responses: {
      200: {
        description: 'Success',
        content: describeContent(route.response, route.downloadTypes),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

/** The text of docs/openapi.json. */
export function buildOpenApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(ROUTES)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(name, route) };
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Aftermark API', version },
    security: [{ bearerToken: [] }, { sessionCookie: [] }],
    paths,
    components: {
      securitySchemes: {
        bearerToken: { type: 'http', scheme: 'bearer' },
        sessionCookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE_NAME },
      },
      responses: { Error: { description: 'Error', content: describeContent(errorResponseSchema) } },
      schemas: Object.fromEntries(
        Object.entries(COMPONENT_SCHEMAS).map(([name, schema]) => [
          name,
          toJsonSchema(schema, name),
        ]),
      ),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
