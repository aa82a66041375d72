package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildOperator() Operator {
	return Operator{
		SupportEmail:     "support@example.com",
		TermsURL:         "https://example.com/terms",
		PrivacyPolicyURL: "https://example.com/privacy",
	}
}

func TestValidate_NamesEachMalformedOperatorAddress(t *testing.T) {
	operator := Operator{SupportEmail: "support", TermsURL: "http://example.com", PrivacyPolicyURL: "/privacy"}

	err := Config{Operator: operator}.Validate()

	require.ErrorContains(t, err, `SUPPORT_EMAIL must be an email address, got "support"`)
	require.ErrorContains(t, err, `TERMS_URL must be an https URL, got "http://example.com"`)
	require.ErrorContains(t, err, `PRIVACY_POLICY_URL must be an https URL, got "/privacy"`)
}

func TestValidate_RefusesShortSecretKey(t *testing.T) {
	err := Config{Operator: buildOperator(), AdminAddress: "127.0.0.1:0", SecretKey: "short", PasswordHashCost: 12}.Validate()

	assert.EqualError(t, err, "SECRET_KEY must have at least 32 characters, got 5")
}

func TestValidate_RefusesAdminAddressOutsideLoopback(t *testing.T) {
	for _, address := range []string{":8081", "0.0.0.0:8081", "192.0.2.1:8081", "example.com:8081", "127.0.0.1"} {
		assert.ErrorContains(t, Config{AdminAddress: address}.Validate(), "ADMIN_ADDRESS must be a loopback", address)
	}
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
