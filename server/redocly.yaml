# The input and output files of `npm run generate:api`.
apis:
  api:
    root: openapi.yaml
    x-openapi-ts:
      output: src/types/apiSchema.d.ts
  gateway:
    root: gateway.openapi.yaml
    x-openapi-ts:
      output: src/types/gatewaySchema.d.ts
