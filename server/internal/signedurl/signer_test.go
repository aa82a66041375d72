package signedurl

import (
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
)

const signedPath = "/files/a/content"

func createSigner() (*Signer, *clockwork.FakeClock) {
	clock := clockwork.NewFakeClockAt(time.Date(2026, time.March, 15, 9, 0, 0, 0, time.UTC))
	return NewSigner([]byte("key"), clock), clock
}

func parseGrant(tb testing.TB, signed URL) Grant {
	tb.Helper()
	parsed, err := url.Parse(signed.Path)
	require.NoError(tb, err)
	expires, err := strconv.ParseInt(parsed.Query().Get("expires"), 10, 64)
	require.NoError(tb, err)
	return Grant{ExpiresUnixSeconds: expires, Signature: parsed.Query().Get("signature")}
}

func TestVerify_AcceptsURLBeforeTenMinutes(t *testing.T) {
	signer, clock := createSigner()
	grant := parseGrant(t, signer.Sign(signedPath))

	clock.Advance(10*time.Minute - time.Second)

	require.NoError(t, signer.Verify(signedPath, grant))
}

func TestVerify_RejectsURLAfterTenMinutes(t *testing.T) {
	signer, clock := createSigner()
	grant := parseGrant(t, signer.Sign(signedPath))

	clock.Advance(10 * time.Minute)

	require.ErrorIs(t, signer.Verify(signedPath, grant), ErrExpired)
}

func TestVerify_RejectsSignatureOfAnotherKey(t *testing.T) {
	signer, clock := createSigner()
	grant := parseGrant(t, NewSigner([]byte("another key"), clock).Sign(signedPath))

	require.ErrorIs(t, signer.Verify(signedPath, grant), ErrInvalidSignature)
}

func FuzzVerify_AcceptsOnlySignedValues(f *testing.F) {
	signer, _ := createSigner()
	valid := parseGrant(f, signer.Sign(signedPath))
	f.Add(signedPath, valid.ExpiresUnixSeconds, valid.Signature)
	f.Add("/files/b/content", valid.ExpiresUnixSeconds, valid.Signature)
	f.Add(signedPath, valid.ExpiresUnixSeconds+1, valid.Signature)
	f.Add(signedPath, valid.ExpiresUnixSeconds, "")

	f.Fuzz(func(t *testing.T, path string, expires int64, signature string) {
		grant := Grant{ExpiresUnixSeconds: expires, Signature: signature}

		isAccepted := signer.Verify(path, grant) == nil

		require.Equal(t, path == signedPath && grant == valid, isAccepted)
	})
}
