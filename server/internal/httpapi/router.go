package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"covestly/internal/apperror"
	"covestly/internal/config"
	"covestly/internal/database"
	"covestly/internal/openapi"
	"covestly/internal/ratelimit"
	"covestly/internal/validation"
)

// Dependencies are the collaborators of the HTTP handler.
type Dependencies struct {
	Services Services
	DB       *database.DB
	Logger   *slog.Logger
	Limiters ratelimit.Factory
	Metrics  prometheus.Registerer
	// Middleware runs on every request, before routing errors and authentication.
	Middleware []gin.HandlerFunc
}

// getSpecification parses the document once a process. Its result is shared and must not be modified.
var getSpecification = sync.OnceValues(openapi.GetSpec)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewHandler returns the handler of the whole API.
func NewHandler(cfg config.Config, dependencies Dependencies) (http.Handler, error) {
	specification, err := getSpecification()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI specification: %w", err)
	}
	server := &Server{
		Services:           dependencies.Services,
		db:                 dependencies.DB,
		logger:             dependencies.Logger,
		validator:          validation.NewValidator(specification),
		operations:         indexOperations(specification),
		addressLimiter:     dependencies.Limiters.New(cfg.RateLimits.AuthPerAddress),
		memberLimiter:      dependencies.Limiters.New(cfg.RateLimits.RequestsPerMember),
		socketFrameLimiter: dependencies.Limiters.New(cfg.RateLimits.SocketFramesPerMember),
		socketStartSlots:   make(chan struct{}, runtime.GOMAXPROCS(0)),
	}
	server.Chat.OnMessageChange(server.publishMessageChange)

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(cfg.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(measureRequests(dependencies.Metrics))
	engine.Use(setResponseHeaders, server.logRequest, gin.CustomRecoveryWithWriter(nil, writePanicProblem))
	engine.Use(dependencies.Middleware...)
	engine.NoRoute(func(c *gin.Context) {
		writeProblem(c, apperror.ErrNotFound.WithMessage("no operation has this method and path"))
	})
	server.registerRoutes(engine)
	return engine, nil
}

func (s *Server) registerRoutes(engine *gin.Engine) {
	engine.GET("/ws", s.serveSocket)
	handlers := openapi.NewStrictHandlerWithOptions(s, []openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeBindingProblem,
			HandlerErrorFunc:         writeProblem,
			ResponseErrorHandlerFunc: writeProblem,
		})
	openapi.RegisterHandlersWithOptions(engine.Group("", s.admitRequest), handlers, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingProblem(c, err) },
	})
}

// copyContext hands each handler a copy of the Gin context. Gin reuses the original for a later
// request, while database/sql may still be reading it on another goroutine.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
