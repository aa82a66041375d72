package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"covestly/internal/apperror"
	"covestly/internal/auth"
	"covestly/internal/database"
)

const (
	requestTimeout = 15 * time.Second
	// One subscriber usually holds a whole IPv6 /64.
	ipv6SubscriberPrefixLength = 64
)

type identityKey struct{}

// admitRequest applies what openapi.yaml declares for the request's operation. It authenticates
// before it reads the body.
func (s *Server) admitRequest(c *gin.Context) {
	operation := s.operations[routeKey{c.Request.Method, c.FullPath()}]
	if !operation.isStreaming {
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
	}
	if err := s.prepareRequest(c, operation); err != nil {
		writeProblem(c, err)
		return
	}
	c.Next()
}

func (s *Server) prepareRequest(c *gin.Context, operation operation) error {
	if operation.isAddressLimited {
		if err := s.addressLimiter.Allow(getAddressKey(c.ClientIP())); err != nil {
			return err
		}
	}
	if !operation.isPublic {
		if err := s.authenticateRequest(c); err != nil {
			return err
		}
	}
	if err := normalizeParameters(c, operation); err != nil {
		return err
	}
	if operation.isStreaming {
		return prepareStreaming(c)
	}
	return normalizeBody(c, operation)
}

// authenticateRequest puts the caller on the request's context, also as the owner for the row-level rules.
func (s *Server) authenticateRequest(c *gin.Context) error {
	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.ErrUnauthenticated
	}
	ctx := c.Request.Context()
	identity, err := s.Auth.Authenticate(ctx, strings.TrimSpace(accessToken))
	if err != nil {
		return err
	}
	ctx = database.WithOwner(context.WithValue(ctx, identityKey{}, identity), identity.UserID)
	c.Request = c.Request.WithContext(ctx)
	return s.memberLimiter.Allow(identity.UserID)
}

// getIdentity returns the caller, or the zero Identity in a public operation.
func getIdentity(ctx context.Context) auth.Identity {
	identity, _ := ctx.Value(identityKey{}).(auth.Identity)
	return identity
}

func getUserID(ctx context.Context) string {
	return getIdentity(ctx).UserID
}

// getRequest returns the HTTP request of a handler's context.
func getRequest(ctx context.Context) *http.Request {
	request, _ := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return request
}

func getAddressKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
}
