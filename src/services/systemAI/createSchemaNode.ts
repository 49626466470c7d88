import { z } from "zod";

import type { SchemaNode } from "@modules/system-ai/systemAIModule.types";

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Converts the input side of `schema` to the native module's schema. Each object is named after its path. */
export function createSchemaNode(schema: z.ZodType, name: string): SchemaNode {
    return convertJsonSchema(z.toJSONSchema(schema, { io: "input" }), name);
}

function convertJsonSchema(schema: JsonSchema, name: string): SchemaNode {
    switch (schema.type) {
        case "string":
        case "boolean":
            return { type: schema.type };
        case "integer":
            return { type: "integer", minimum: schema.minimum, maximum: schema.maximum };
        case "array":
            return {
                type: "array",
                element: convertJsonSchema(schema.items as JsonSchema, name),
                minimum: schema.minItems,
                maximum: schema.maxItems,
            };
        case "object":
            return {
                type: "object",
                name,
                properties: Object.entries(schema.properties ?? {}).map(([propertyName, property]) => ({
                    name: propertyName,
                    schema: convertJsonSchema(property as JsonSchema, `${name}_${propertyName}`),
                })),
            };
        default:
            throw new Error(`Schema "${name}" has the unsupported type "${schema.type}"`);
    }
}
