package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"covestly/internal/file"
)

const (
	// stallTimeout ends a transfer that makes no progress. One that progresses may take any time.
	stallTimeout = 2 * time.Minute
	// maxStreamingBodyBytes holds the largest file with its multipart framing.
	maxStreamingBodyBytes = file.MaxSizeBytes + 1<<20
)

// prepareStreaming limits the size of the body, and replaces the HTTP server's timeouts for the
// whole request with one for each read and write.
func prepareStreaming(c *gin.Context) error {
	controller := http.NewResponseController(c.Writer)
	c.Request.Body = http.MaxBytesReader(c.Writer, streamingBody{c.Request.Body, controller}, maxStreamingBodyBytes)
	c.Writer = streamingWriter{c.Writer, controller}
	return controller.SetWriteDeadline(time.Now().Add(stallTimeout))
}

type streamingBody struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (b streamingBody) Read(buffer []byte) (int, error) {
	if err := b.controller.SetReadDeadline(time.Now().Add(stallTimeout)); err != nil {
		return 0, err
	}
	return b.ReadCloser.Read(buffer)
}

type streamingWriter struct {
	gin.ResponseWriter
	controller *http.ResponseController
}

func (w streamingWriter) Write(data []byte) (int, error) {
	if err := w.SetWriteDeadline(time.Now().Add(stallTimeout)); err != nil {
		return 0, err
	}
	return w.ResponseWriter.Write(data)
}

// SetWriteDeadline also serves an http.ResponseController that is created for this writer.
func (w streamingWriter) SetWriteDeadline(deadline time.Time) error {
	return w.controller.SetWriteDeadline(deadline)
}
