// Package apperror defines the coded error that features return and the API reports to clients.
// Each feature declares its own errors with New.
package apperror

import (
	"errors"
	"fmt"
	"slices"
	"time"
)

// Kind classifies an error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	UnsupportedType
	Unprocessable
	RateLimited
	Unavailable
	StorageFull
)

// The codes of a FieldError.
const (
	FieldRequired   = "required"
	FieldTooShort   = "too_short"
	FieldTooLong    = "too_long"
	FieldOutOfRange = "out_of_range"
	FieldTaken      = "taken"
	FieldInvalid    = "invalid"
)

// Errors that any feature may return.
var (
	ErrValidation      = New(Invalid, "validation_failed", "the request is invalid")
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "a valid access token is required")
	ErrForbidden       = New(Forbidden, "forbidden", "the caller may not perform this operation")
	ErrNotFound        = New(NotFound, "not_found", "the resource does not exist")
	ErrRateLimited     = New(RateLimited, "rate_limited", "the rate limit is exceeded")
	ErrUnavailable     = New(Unavailable, "unavailable", "the server did not finish the request in time")
	ErrInternal        = New(Internal, "internal_error", "the server failed to process the request")
)

// FieldError names the request field that caused an error.
type FieldError struct {
	Field   string
	Code    string
	Message string
}

// Error is a failure whose every field is safe to send to the client.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors []FieldError
	// RetryAt is the time from which the request can succeed, or zero.
	RetryAt time.Time
}

// New declares an error with a stable code.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldError returns a validation error for one request field.
func NewFieldError(field, code, format string, args ...any) *Error {
	return ErrValidation.WithMessage(format, args...).WithField(field, code)
}

// From returns the Error in the chain of err, or ErrInternal when there is none.
func From(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	return ErrInternal
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is compares codes, so a copy made by a With method matches the declared error.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithMessage returns a copy with another message.
func (e *Error) WithMessage(format string, args ...any) *Error {
	clone := *e
	clone.Message = fmt.Sprintf(format, args...)
	return &clone
}

// WithField returns a copy that attributes the current message to a request field.
func (e *Error) WithField(field, code string) *Error {
	clone := *e
	clone.FieldErrors = append(slices.Clip(e.FieldErrors), FieldError{Field: field, Code: code, Message: e.Message})
	return &clone
}

// WithRetryAt returns a copy that tells the client when to retry.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	clone := *e
	clone.RetryAt = retryAt
	return &clone
}
