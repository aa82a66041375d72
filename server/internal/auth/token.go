package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"

	"covestly/internal/user"
)

const (
	accessTokenLifetime = 15 * time.Minute
	accessAudience      = "access"
	refreshAudience     = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  string `json:"sessionId"`
	Generation int    `json:"generation,omitempty"`
}

// tokenCodec signs and verifies both kinds of token. The audience keeps one from serving as the other.
type tokenCodec struct {
	key   []byte
	clock clockwork.Clock
}

// issueGrant signs the tokens of session. The refresh token holds no time, so one generation always
// has the same token; the session's row decides when it expires.
func (c tokenCodec) issueGrant(session Session, member user.User) (Grant, error) {
	accessToken, err := c.signToken(tokenClaims{
		SessionID: session.ID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   member.ID,
			Audience:  jwt.ClaimStrings{accessAudience},
			ExpiresAt: jwt.NewNumericDate(c.clock.Now().Add(accessTokenLifetime)),
		},
	})
	if err != nil {
		return Grant{}, err
	}
	refreshToken, err := c.signToken(tokenClaims{
		SessionID:        session.ID,
		Generation:       session.Generation,
		RegisteredClaims: jwt.RegisteredClaims{Subject: member.ID, Audience: jwt.ClaimStrings{refreshAudience}},
	})
	if err != nil {
		return Grant{}, err
	}
	return Grant{AccessToken: accessToken, RefreshToken: refreshToken, User: member}, nil
}

func (c tokenCodec) signToken(claims tokenClaims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(c.key)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// parseToken reports whether token is authentic, unexpired and meant for audience.
func (c tokenCodec) parseToken(token, audience string) (claims tokenClaims, isValid bool) {
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(c.clock.Now))
	return claims, err == nil
}
