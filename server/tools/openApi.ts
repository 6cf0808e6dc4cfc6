// Prints the OpenAPI document of the contract's route table.
import { API_PREFIX, errorSchema, type Route, routes } from '@quietword/contract';
import * as z from 'zod';

import { version } from '../../package.json';

function jsonSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
    const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input' });
    return described;
}

function json(schema: z.ZodType): object {
    return { 'application/json': { schema: jsonSchema(schema) } };
}

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
    const { properties = {}, required = [] } = schema ? jsonSchema(schema) : {};
    return Object.entries(properties).map(([name, type]) => ({
        name,
        in: place,
        required: required.includes(name),
        schema: type
    }));
}

function operation(operationId: string, route: Route): object {
    const content = route.file ? { [route.file]: {} } : route.reply && json(route.reply);
    return {
        operationId,
        summary: route.summary,
        description: typeof route.access === 'string' ? undefined : `Roles: ${route.access.join(', ')}.`,
        security: route.access === 'anyone' ? [] : [{ session: [] }],
        parameters: [...parameters(route.params, 'path'), ...parameters(route.query, 'query')],
        requestBody: route.body && { required: true, content: json(route.body) },
        responses: {
            [route.status ?? 200]: { description: 'Success', content },
            default: { $ref: '#/components/responses/Failure' }
        }
    };
}

const paths: Record<string, Record<string, object>> = {};
for (const [name, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operation(name, route);
}

const components = {
    securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
    responses: { Failure: { description: 'Failure', content: json(z.object({ error: errorSchema })) } }
};
const info = { title: 'Quietword', version };
console.log(JSON.stringify({ openapi: '3.1.0', info, servers: [{ url: API_PREFIX }], paths, components }, null, 2));
