package app

import (
	"context"
	"log/slog"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"covestly/internal/aijob"
	"covestly/internal/database"
	"covestly/internal/plan"
	"covestly/internal/support"
	"covestly/internal/valuation"
)

const countQueryTimeout = 5 * time.Second

// metrics is the App's own registry, so several Apps can share a process.
type metrics struct {
	registry    *prometheus.Registry
	jobFailures *prometheus.CounterVec
}

func newMetrics() metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return metrics{
		registry: registry,
		jobFailures: promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
			Name: "covestly_periodic_job_failures_total",
			Help: "Failed runs of a periodic job.",
		}, []string{"name"}),
	}
}

// registerGauges needs the services.
func (a *App) registerGauges() {
	a.registerGauge("covestly_open_sockets", "Open chat sockets.", func(context.Context) (int64, error) {
		return int64(a.Services.Hub.CountSockets()), nil
	})
	a.registerGauge("covestly_open_reports", "Reports that await the operator.", a.Services.Moderation.CountOpenReports)
	a.registerGauge("covestly_unmailed_tickets", "Support tickets that await mail delivery.",
		a.newRowCounter(&support.Ticket{}, "mailed_at IS NULL"))
	a.registerGauge("covestly_pending_plans", "Plans that await the model.",
		a.newRowCounter(&plan.Plan{}, "status = ?", aijob.StatusPending))
	a.registerGauge("covestly_pending_valuations", "Valuations that await the model.",
		a.newRowCounter(&valuation.Valuation{}, "status = ?", aijob.StatusPending))
}

// registerGauge reads the value at each scrape. A failed read is logged and reported as NaN.
func (a *App) registerGauge(name, help string, readValue func(context.Context) (int64, error)) {
	promauto.With(a.metrics.registry).NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), countQueryTimeout)
		defer cancel()
		value, err := readValue(ctx)
		if err != nil {
			a.logger.ErrorContext(ctx, "metric is unavailable", "metric", name, "error", err)
			return math.NaN()
		}
		return float64(value)
	})
}

func (a *App) newRowCounter(model any, condition string, args ...any) func(context.Context) (int64, error) {
	return func(ctx context.Context) (int64, error) {
		var rowCount int64
		err := a.DB.Read(database.WithoutOwnerScope(ctx)).Model(model).Where(condition, args...).Count(&rowCount).Error
		return rowCount, err
	}
}

func (a *App) newMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics.registry, promhttp.HandlerOpts{
		ErrorLog: slog.NewLogLogger(a.logger.Handler(), slog.LevelError),
	}))
	return mux
}
