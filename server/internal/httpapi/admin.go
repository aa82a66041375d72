package httpapi

import (
	"crypto/subtle"
	"io"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"covestly/internal/admin"
	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/moderation"
	"covestly/internal/support"
)

type adminListQuery struct {
	Cursor     string `form:"cursor"`
	Limit      int    `form:"limit" binding:"min=1,max=1000"`
	IsResolved bool   `form:"resolved"`
}

func (q adminListQuery) getPage() database.PageRequest {
	return database.PageRequest{Cursor: q.Cursor, Limit: q.Limit}
}

// NewAdminHandler returns the API that the operator commands call. Every request needs token.
// Both sides ship in one binary, so this API is not part of openapi.yaml.
func NewAdminHandler(services Services, logger *slog.Logger, token string) http.Handler {
	s := &Server{Services: services, logger: logger}
	engine := gin.New()
	engine.Use(setResponseHeaders, s.logRequest, gin.CustomRecoveryWithWriter(nil, writePanicProblem), requireAdminToken(token))
	engine.GET("/reports", serveAdminList(s.listReports))
	engine.GET("/reports/:id", s.serveReport)
	engine.GET("/reports/:id/files/:key", s.serveReportFile)
	engine.GET("/tickets", serveAdminList(s.listTickets))
	engine.GET("/actions", serveAdminList(s.listActions))
	engine.POST("/actions", s.serveAction)
	return engine
}

func requireAdminToken(token string) gin.HandlerFunc {
	expectedHeader := []byte("Bearer " + token)
	return func(c *gin.Context) {
		if subtle.ConstantTimeCompare([]byte(c.GetHeader("Authorization")), expectedHeader) != 1 {
			writeProblem(c, apperror.ErrUnauthenticated.WithMessage("Authorization must carry the token of %s", admin.EndpointFileName))
		}
	}
}

func serveAdminList[T any](list func(*gin.Context, adminListQuery) (database.Page[T], error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var query adminListQuery
		if err := c.ShouldBindQuery(&query); err != nil {
			writeProblem(c, apperror.ErrValidation.WithMessage("limit must be between 1 and 1000, got %q", c.Query("limit")))
			return
		}
		page, err := list(c, query)
		writeAdminResult(c, page, err)
	}
}

func (s *Server) listReports(c *gin.Context, query adminListQuery) (database.Page[moderation.Report], error) {
	return s.Moderation.ListReports(c.Request.Context(), query.IsResolved, query.getPage())
}

func (s *Server) listActions(c *gin.Context, query adminListQuery) (database.Page[moderation.Action], error) {
	return s.Moderation.ListActions(c.Request.Context(), query.getPage())
}

func (s *Server) listTickets(c *gin.Context, query adminListQuery) (database.Page[admin.Ticket], error) {
	page, err := s.Support.ListTickets(c.Request.Context(), query.getPage())
	return database.Page[admin.Ticket]{Items: mapSlice(page.Items, toAdminTicket), NextCursor: page.NextCursor}, err
}

func (s *Server) serveReport(c *gin.Context) {
	report, err := s.Moderation.GetReport(c.Request.Context(), c.Param("id"))
	writeAdminResult(c, report, err)
}

func (s *Server) serveReportFile(c *gin.Context) {
	download, err := s.Files.OpenHeld(c.Request.Context(), c.Param("id"), c.Param("key"))
	if err != nil {
		writeProblem(c, err)
		return
	}
	defer download.Content.Close()
	c.Header("Content-Type", download.MimeType)
	if _, err := io.Copy(c.Writer, download.Content); err != nil {
		writeProblem(c, err)
	}
}

func (s *Server) serveAction(c *gin.Context) {
	var request admin.ActionRequest
	if err := c.ShouldBindJSON(&request); err != nil {
		writeBindingProblem(c, err)
		return
	}
	if err := s.Moderation.ApplyAction(c.Request.Context(), request.Kind, request.Target, request.Annotation); err != nil {
		writeProblem(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func writeAdminResult(c *gin.Context, result any, err error) {
	if err != nil {
		writeProblem(c, err)
		return
	}
	c.JSON(http.StatusOK, result)
}

func toAdminTicket(ticket support.Ticket) admin.Ticket {
	return admin.Ticket{
		Reference: ticket.GetReference(),
		Handle:    ticket.User.Handle,
		Email:     ticket.User.Email,
		Subject:   ticket.Subject,
		Body:      ticket.Body,
		CreatedAt: ticket.CreatedAt,
		MailedAt:  ticket.MailedAt,
	}
}
