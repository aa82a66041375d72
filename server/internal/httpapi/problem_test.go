package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"syscall"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
)

func fetchResponse(t *testing.T, handler gin.HandlerFunc) (status int, body string, readErr error) {
	t.Helper()
	engine := gin.New()
	engine.GET("/", gin.CustomRecoveryWithWriter(nil, writePanicProblem), handler)
	server := httptest.NewServer(engine)
	defer server.Close()

	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return response.StatusCode, string(content), err
}

func TestWriteProblem_BreaksPartialDownload(t *testing.T) {
	_, _, readErr := fetchResponse(t, func(c *gin.Context) {
		c.String(http.StatusOK, "first half")
		c.Writer.Flush()
		writeProblem(c, assert.AnError)
	})

	assert.ErrorIs(t, readErr, io.ErrUnexpectedEOF)
}

func TestPanic_IsInternalErrorWithoutDetail(t *testing.T) {
	status, body, readErr := fetchResponse(t, func(*gin.Context) { panic("private value") })

	require.NoError(t, readErr)
	assert.Equal(t, http.StatusInternalServerError, status)
	assert.NotContains(t, body, "private value")
}

func TestClassifyError_NamesFullDisk(t *testing.T) {
	assert.Equal(t, errDiskFull, classifyError(t.Context(), fmt.Errorf("write blob: %w", syscall.ENOSPC)))
}

func TestClassifyError_ReportsTimeoutAsUnavailable(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	assert.Equal(t, apperror.ErrUnavailable, classifyError(ctx, ctx.Err()))
}
