package connection_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/test/testdb"
)

func newService(t testing.TB, clock clockwork.Clock) (*connection.Service, *database.DB) {
	t.Helper()
	db := testdb.Open(t, clock)
	logger := slog.New(slog.DiscardHandler)
	limiter := ratelimit.Factory{Clock: clock}.New(ratelimit.Rule{Count: 1000, Period: time.Minute})
	return connection.NewService(connection.Dependencies{
		DB: db, Clock: clock, Hub: realtime.NewHub(clock, logger),
		Notifications: notification.NewService(db, nil, logger), RequestLimiter: limiter,
	}), db
}
