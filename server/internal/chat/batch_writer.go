package chat

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
)

// maxBatchSize bounds how long one transaction keeps the write connection from other features.
const maxBatchSize = 64

// batchWriter implements group commit: operations that arrive during one commit share the next
// transaction, and so one disk synchronization. A lone operation starts without delay.
type batchWriter struct {
	db *database.DB

	mutex      sync.Mutex
	queue      []*batchOperation
	isFlushing bool
}

type batchOperation struct {
	apply       func(tx *gorm.DB) error
	afterCommit func()
	err         error
	done        chan struct{}
}

// write runs apply in a shared transaction and waits for its commit. It then runs afterCommit,
// in the order in which the operations were applied.
//
// An *apperror.Error from apply refuses that operation alone, so apply must return one only before
// its first write. Any other error rolls back and fails the whole batch.
func (w *batchWriter) write(apply func(tx *gorm.DB) error, afterCommit func()) error {
	operation := &batchOperation{apply: apply, afterCommit: afterCommit, done: make(chan struct{})}
	w.mutex.Lock()
	w.queue = append(w.queue, operation)
	if !w.isFlushing {
		w.isFlushing = true
		go w.flushQueue()
	}
	w.mutex.Unlock()

	<-operation.done
	return operation.err
}

func (w *batchWriter) flushQueue() {
	for batch := w.dequeueBatch(); len(batch) > 0; batch = w.dequeueBatch() {
		commitError := recoverPanic(func() error { return w.commitBatch(batch) })
		for _, operation := range batch {
			if commitError != nil {
				operation.err = commitError
			} else if operation.err == nil {
				operation.err = recoverPanic(func() error {
					operation.afterCommit()
					return nil
				})
			}
			close(operation.done)
		}
	}
}

func (w *batchWriter) dequeueBatch() []*batchOperation {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	size := min(len(w.queue), maxBatchSize)
	batch := w.queue[:size]
	w.queue = w.queue[size:]
	if size == 0 {
		w.queue, w.isFlushing = nil, false
	}
	return batch
}

func (w *batchWriter) commitBatch(batch []*batchOperation) error {
	// The transaction serves several callers, so none of their contexts may cancel it.
	return w.db.Write(context.Background(), func(tx *gorm.DB) error {
		for _, operation := range batch {
			operation.err = operation.apply(tx)
			if _, isRefusal := errors.AsType[*apperror.Error](operation.err); operation.err != nil && !isRefusal {
				return operation.err
			}
		}
		return nil
	})
}

// recoverPanic returns a panic of run as an error. The flushing goroutine belongs to no request, so
// nothing else would keep the panic from ending the process.
func recoverPanic(run func() error) (err error) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
		}
	}()
	return run()
}
