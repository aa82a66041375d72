// Package openapi holds the types and the Gin interface generated from server/openapi.yaml.
package openapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
