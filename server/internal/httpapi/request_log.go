package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"covestly/internal/apperror"
)

const requestIDHeader = "X-Request-Id"

func setResponseHeaders(c *gin.Context) {
	c.Header(requestIDHeader, uuid.NewString())
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// logRequest writes one line a request. It logs the route's template and never the URL, whose query
// may hold a signature or search text.
func (s *Server) logRequest(c *gin.Context) {
	connectionContext, startedAt := c.Request.Context(), time.Now()
	c.Next()

	attributes := []slog.Attr{
		slog.String("requestId", c.Writer.Header().Get(requestIDHeader)),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
	}
	if userID := getUserID(c); userID != "" {
		attributes = append(attributes, slog.String("userId", userID))
	}

	level := slog.LevelInfo
	switch lastError := c.Errors.Last(); {
	case lastError == nil:
	case errors.Is(connectionContext.Err(), context.Canceled):
		attributes = append(attributes, slog.String("code", "client_disconnected"))
	case c.Writer.Status() >= http.StatusInternalServerError || apperror.From(lastError.Err).Kind == apperror.Internal:
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", lastError.Err))
	default:
		attributes = append(attributes, slog.String("code", apperror.From(lastError.Err).Code))
	}
	s.logger.LogAttrs(connectionContext, level, "request", attributes...)
}
