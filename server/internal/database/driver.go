package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net/url"
	"syscall"
	"time"

	"github.com/mattn/go-sqlite3"
)

const (
	sharedOptions = "_busy_timeout=5000&_stmt_cache_size=256"
	// An immediate transaction takes the write lock at BEGIN. A deferred one that reads and then
	// writes fails at once when another process holds the lock, despite the busy timeout.
	writeOptions = sharedOptions + "&_journal_mode=WAL&_synchronous=FULL&_foreign_keys=on&_secure_delete=on&_txlock=immediate&_cache_size=-32768"
	readOptions  = sharedOptions + "&_query_only=on"
	// A truncating checkpoint holds the write lock while it waits for readers, so its timeout is short.
	checkpointOptions = "_busy_timeout=50&_synchronous=FULL"
)

// IsDiskFull reports whether err comes from a database or file write to a full disk.
func IsDiskFull(err error) bool {
	sqliteError, ok := errors.AsType[sqlite3.Error](err)
	return (ok && sqliteError.Code == sqlite3.ErrFull) || errors.Is(err, syscall.ENOSPC)
}

func openPool(path, options string, connectionCount int) *sql.DB {
	escapedPath := (&url.URL{Path: path}).EscapedPath()
	pool := sql.OpenDB(connector{dataSourceName: "file:" + escapedPath + "?" + options})
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return pool
}

type connector struct {
	dataSourceName string
}

func (c connector) Driver() driver.Driver {
	return &sqlite3.SQLiteDriver{}
}

func (c connector) Connect(ctx context.Context) (driver.Conn, error) {
	opened, err := c.Driver().Open(c.dataSourceName)
	if err != nil {
		return nil, err
	}
	sqliteConnection, ok := opened.(*sqlite3.SQLiteConn)
	if !ok {
		return nil, fmt.Errorf("connection must be a *sqlite3.SQLiteConn, got %T", opened)
	}
	// The driver has no option for this setting.
	pragma := fmt.Sprintf("PRAGMA wal_autocheckpoint = %d", maxLogPageCount)
	if _, err := sqliteConnection.ExecContext(ctx, pragma, nil); err != nil {
		return nil, errors.Join(err, sqliteConnection.Close())
	}
	return connection{sqliteConnection}, nil
}

// connection binds every time.Time as Unix milliseconds, because the driver's default text form
// sorts wrongly across UTC offsets. The driver reads an integer in a TIMESTAMP column back as a UTC
// time, and takes it for milliseconds when it is later than September 2001.
type connection struct {
	*sqlite3.SQLiteConn
}

// CheckNamedValue implements driver.NamedValueChecker.
func (connection) CheckNamedValue(argument *driver.NamedValue) error {
	value, err := driver.DefaultParameterConverter.ConvertValue(argument.Value)
	argument.Value = toStoredValue(value)
	return err
}

func toStoredValue(value any) any {
	if instant, ok := value.(time.Time); ok {
		return instant.UnixMilli()
	}
	return value
}
