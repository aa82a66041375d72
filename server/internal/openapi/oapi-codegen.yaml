package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
  preserve-original-operation-id-casing-in-embedded-spec: true
output-options:
  # Socket events are schemas that no path references.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  type-mapping:
    string:
      formats:
        uuid: { type: string }
        email: { type: string }
    number:
      default: { type: float64 }
