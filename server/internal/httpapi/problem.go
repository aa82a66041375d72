package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/openapi"
)

var errDiskFull = apperror.New(apperror.StorageFull, "disk_full", "the server's disk is full")

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.UnsupportedType: http.StatusUnsupportedMediaType,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
	apperror.StorageFull:     http.StatusInsufficientStorage,
}

// writeProblem ends the request with err. The text of an uncoded error goes only to the log.
func writeProblem(c *gin.Context, err error) {
	c.Abort()
	_ = c.Error(err) // Error returns the entry that it records for logRequest.
	if c.Writer.Written() {
		// The status is already sent. An expired deadline breaks the connection, so the client cannot
		// take a truncated download for a complete one. Setting it fails only on a closed connection.
		_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Now())
		return
	}

	appError := classifyError(c.Request.Context(), err)
	status := statusByKind[appError.Kind]
	problem := openapi.Problem{
		Title:     http.StatusText(status),
		Status:    status,
		Code:      appError.Code,
		Detail:    appError.Message,
		RequestID: c.Writer.Header().Get(requestIDHeader),
	}
	if len(appError.FieldErrors) > 0 {
		problem.FieldErrors = new(mapSlice(appError.FieldErrors, toFieldError))
	}
	if !appError.RetryAt.IsZero() {
		problem.RetryAt = new(appError.RetryAt.UTC())
		c.Header("Retry-After", problem.RetryAt.Format(http.TimeFormat))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	// A download that failed before its first byte may have set these two.
	c.Header("Content-Disposition", "")
	c.Header("Content-Length", "")
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, problem)
}

// classifyError gives a code to the two failures that any operation can meet.
func classifyError(ctx context.Context, err error) *apperror.Error {
	appError := apperror.From(err)
	switch {
	case !errors.Is(appError, apperror.ErrInternal):
		return appError
	case database.IsDiskFull(err):
		return errDiskFull
	case ctx.Err() != nil:
		return apperror.ErrUnavailable
	default:
		return appError
	}
}

// writeBindingProblem reports input that passed validation and does not fit its generated type.
func writeBindingProblem(c *gin.Context, err error) {
	writeProblem(c, apperror.ErrValidation.WithMessage("%v", err))
}

func writePanicProblem(c *gin.Context, recovered any) {
	writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func toFieldError(fieldError apperror.FieldError) openapi.FieldError {
	return openapi.FieldError{Field: fieldError.Field, Code: fieldError.Code, Message: fieldError.Message}
}
