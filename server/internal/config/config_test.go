package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestValidate_RefusesShortSecretKey(t *testing.T) {
	err := Config{SecretKey: "short", PasswordHashCost: 12}.Validate()

	assert.EqualError(t, err, "SECRET_KEY must have at least 32 characters, got 5")
}

func TestLoad_QuotesMalformedRateLimit(t *testing.T) {
	_, err := Load[Config](map[string]string{"RATE_LIMIT_AUTH_PER_ADDRESS": "lots"})

	assert.ErrorContains(t, err, "lots")
}

func TestDeriveKey_DependsOnSecretAndPurpose(t *testing.T) {
	first, second := Config{SecretKey: strings.Repeat("a", 32)}, Config{SecretKey: strings.Repeat("b", 32)}

	assert.NotEqual(t, first.DeriveKey("tokens"), first.DeriveKey("urls"))
	assert.NotEqual(t, first.DeriveKey("tokens"), second.DeriveKey("tokens"))
}
