// Package signedurl grants time-limited access to a path without an access token.
package signedurl

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"

	"covestly/internal/apperror"
)

// Lifetime is how long a signed URL stays valid.
const Lifetime = 10 * time.Minute

// Errors of Signer.Verify.
var (
	ErrInvalidSignature = apperror.New(apperror.Forbidden, "invalid_signature", "signature does not match the path and expires")
	ErrExpired          = apperror.New(apperror.Forbidden, "url_expired", "signed URL has expired")
)

// URL is a path and its signing query, relative to the server's address.
type URL struct {
	Path      string
	ExpiresAt time.Time
}

// Grant holds the query parameters of a signed URL.
type Grant struct {
	ExpiresUnixSeconds int64
	Signature          string
}

// Signer signs and verifies URLs with HMAC-SHA256.
type Signer struct {
	key   []byte
	clock clockwork.Clock
}

// NewSigner returns a signer with the given secret key.
func NewSigner(key []byte, clock clockwork.Clock) *Signer {
	return &Signer{key: key, clock: clock}
}

// Sign returns a URL for path that expires after Lifetime.
func (s *Signer) Sign(path string) URL {
	expiresAt := s.clock.Now().Add(Lifetime).Truncate(time.Second).UTC()
	return URL{
		Path:      fmt.Sprintf("%s?expires=%d&signature=%s", path, expiresAt.Unix(), s.computeSignature(path, expiresAt.Unix())),
		ExpiresAt: expiresAt,
	}
}

// Verify returns ErrInvalidSignature or ErrExpired unless grant gives access to path now.
func (s *Signer) Verify(path string, grant Grant) error {
	if !hmac.Equal([]byte(grant.Signature), []byte(s.computeSignature(path, grant.ExpiresUnixSeconds))) {
		return ErrInvalidSignature
	}
	if s.clock.Now().Unix() >= grant.ExpiresUnixSeconds {
		return ErrExpired
	}
	return nil
}

func (s *Signer) computeSignature(path string, expiresUnixSeconds int64) string {
	mac := hmac.New(sha256.New, s.key)
	mac.Write(fmt.Appendf(nil, "%d\n%s", expiresUnixSeconds, path))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
