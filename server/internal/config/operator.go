package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
)

// Operator holds the addresses of whoever runs the server.
type Operator struct {
	// SupportEmail receives the support tickets.
	SupportEmail     string `env:"SUPPORT_EMAIL,notEmpty"`
	TermsURL         string `env:"TERMS_URL,notEmpty"`
	PrivacyPolicyURL string `env:"PRIVACY_POLICY_URL,notEmpty"`
}

func (o Operator) validateAddresses() error {
	return errors.Join(
		validateEmailAddress("SUPPORT_EMAIL", o.SupportEmail),
		validateHTTPSURL("TERMS_URL", o.TermsURL),
		validateHTTPSURL("PRIVACY_POLICY_URL", o.PrivacyPolicyURL),
	)
}

func validateEmailAddress(variableName, value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s must be an email address, got %q", variableName, value)
	}
	return nil
}

func validateHTTPSURL(variableName, value string) error {
	if parsed, err := url.Parse(value); err != nil || parsed.Scheme != "https" || parsed.Hostname() == "" {
		return fmt.Errorf("%s must be an https URL, got %q", variableName, value)
	}
	return nil
}
