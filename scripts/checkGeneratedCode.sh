#!/usr/bin/env bash
# Fails if regenerating from server/openapi.yaml changes any generated file.
set -euo pipefail

hash_generated_files() { git hash-object server/internal/openapi/* src/services/generated/*; }

previous_hashes=$(hash_generated_files)
npm run --silent generate
if [ "$previous_hashes" != "$(hash_generated_files)" ]; then
  echo 'The generated code was stale and has been rewritten: commit it.' >&2
  exit 1
fi
echo 'The generated code is current.'
