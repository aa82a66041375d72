// Package database opens the SQLite database, migrates it and enforces its row-level rules.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// FileName is the name of the database file in the data directory.
const FileName = "covestly.db"

// DB is a SQLite database with one write connection and a pool of read connections.
type DB struct {
	writer         *gorm.DB
	reader         *gorm.DB
	writePool      *sql.DB
	readPool       *sql.DB
	checkpointPool *sql.DB
}

// Open opens or creates the database in dataDirectory and applies the pending migrations.
// It fails when the schema is newer than this build.
func Open(ctx context.Context, dataDirectory string, clock clockwork.Clock) (*DB, error) {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	path := filepath.Join(dataDirectory, FileName)
	if err := createPrivateFile(path); err != nil && !errors.Is(err, fs.ErrExist) {
		return nil, fmt.Errorf("create database: %w", err)
	}
	db := &DB{
		writePool:      openPool(path, writeOptions, 1),
		readPool:       openPool(path, readOptions, 2*runtime.GOMAXPROCS(0)),
		checkpointPool: openPool(path, checkpointOptions, 1),
	}
	if err := db.initialize(ctx, clock); err != nil {
		return nil, errors.Join(fmt.Errorf("open database %s: %w", path, err), db.Close())
	}
	return db, nil
}

// createPrivateFile creates an empty database that only its owner can read. SQLite would make the file
// readable by every user, and gives the write-ahead log the permissions of the database.
func createPrivateFile(path string) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	return file.Close()
}

func (db *DB) initialize(ctx context.Context, clock clockwork.Clock) error {
	if err := applyMigrations(ctx, db.writePool); err != nil {
		return err
	}
	ownerTables, err := protectOwnerTables(ctx, db.writePool)
	if err != nil {
		return err
	}
	scope := ownerScope{tables: ownerTables}
	if db.writer, err = openGORM(db.writePool, clock, scope); err != nil {
		return err
	}
	db.reader, err = openGORM(db.readPool, clock, scope)
	return err
}

func openGORM(pool *sql.DB, clock clockwork.Clock, scope ownerScope) (*gorm.DB, error) {
	handle, err := gorm.Open(sqlite.New(sqlite.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include members' text.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return clock.Now().UTC().Truncate(time.Millisecond) },
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, err
	}
	return handle, handle.Use(scope)
}

// Read returns a read-only handle. Each of its statements sees the latest commit.
func (db *DB) Read(ctx context.Context) *gorm.DB {
	return db.reader.WithContext(ctx)
}

// ReadSnapshot runs read in a read-only transaction, so that all its statements see one state.
func (db *DB) ReadSnapshot(ctx context.Context, read func(tx *gorm.DB) error) error {
	return db.reader.WithContext(ctx).Transaction(read)
}

// Write runs write in a transaction, which is on disk when Write returns nil. Writes run one at a
// time, so write must not call Write again or wait for the network.
func (db *DB) Write(ctx context.Context, write func(tx *gorm.DB) error) error {
	return db.writer.WithContext(ctx).Transaction(write)
}

// Ping reports whether the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return db.readPool.PingContext(ctx)
}

// Close closes every connection. The write connection closes last, which checkpoints the WAL.
func (db *DB) Close() error {
	return errors.Join(db.readPool.Close(), db.checkpointPool.Close(), db.writePool.Close())
}
