package httpapi

import (
	"io"
	"mime"
	"net/http"
)

// archiveResponse streams a ZIP archive as it is built.
type archiveResponse struct {
	fileName string
	write    func(output io.Writer) error
}

func (r archiveResponse) writeResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.fileName}))
	return r.write(writer)
}
