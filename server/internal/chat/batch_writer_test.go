package chat

import (
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/test/testdb"
)

type applyFunc = func(tx *gorm.DB) error

type batchResult struct {
	errs []error
	// committedIndexes lists the operations whose afterCommit ran, in that order.
	committedIndexes []int
	storedIDs        []string
}

func newInsert(conversationID string) applyFunc {
	return func(tx *gorm.DB) error {
		return tx.Create(&conversation{ID: conversationID, Kind: KindDirect}).Error
	}
}

// runQueued queues the operations in order behind a blocked transaction, and then releases it.
func runQueued(t *testing.T, operations ...applyFunc) batchResult {
	t.Helper()
	writer := &batchWriter{db: testdb.Open(t, clockwork.NewFakeClock())}
	result := batchResult{errs: make([]error, len(operations))}
	started, released := make(chan struct{}), make(chan struct{})
	var callers sync.WaitGroup
	callers.Go(func() {
		assert.NoError(t, writer.write(func(*gorm.DB) error {
			close(started)
			<-released
			return nil
		}, func() {}))
	})
	<-started
	for index, apply := range operations {
		callers.Go(func() {
			result.errs[index] = writer.write(apply, func() { result.committedIndexes = append(result.committedIndexes, index) })
		})
		require.Eventually(t, func() bool {
			writer.mutex.Lock()
			defer writer.mutex.Unlock()
			return len(writer.queue) == index+1
		}, 10*time.Second, time.Millisecond)
	}
	close(released)
	callers.Wait()
	require.NoError(t, writer.db.Read(t.Context()).Model(&conversation{}).Order("id").Pluck("id", &result.storedIDs).Error)
	return result
}

func TestWrite_SharesTransactionsUpToTheBatchSize(t *testing.T) {
	operationCounts := map[gorm.ConnPool]int{}
	operations := make([]applyFunc, maxBatchSize+1)
	for index := range operations {
		operations[index] = func(tx *gorm.DB) error {
			operationCounts[tx.Statement.ConnPool]++
			return nil
		}
	}

	runQueued(t, operations...)

	assert.Len(t, operationCounts, 2)
}

func TestWrite_RunsAfterCommitInOrder(t *testing.T) {
	result := runQueued(t, newInsert("a"), newInsert("b"), newInsert("c"))

	assert.Equal(t, []int{0, 1, 2}, result.committedIndexes)
}

func TestWrite_RunsAfterCommitOnceReadersSeeTheRow(t *testing.T) {
	writer := &batchWriter{db: testdb.Open(t, clockwork.NewFakeClock())}
	var visibleRowCount int64

	err := writer.write(newInsert("a"), func() {
		assert.NoError(t, writer.db.Read(t.Context()).Model(&conversation{}).Count(&visibleRowCount).Error)
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, visibleRowCount)
}

func TestWrite_RefusalAffectsOnlyItsOperation(t *testing.T) {
	refuse := func(*gorm.DB) error { return apperror.ErrNotFound }

	result := runQueued(t, newInsert("a"), refuse, newInsert("c"))

	assert.Equal(t, []error{nil, apperror.ErrNotFound, nil}, result.errs)
	assert.Equal(t, []int{0, 2}, result.committedIndexes)
	assert.Equal(t, []string{"a", "c"}, result.storedIDs)
}

func TestWrite_DatabaseErrorFailsTheWholeBatch(t *testing.T) {
	result := runQueued(t, newInsert("a"), newInsert("a"), newInsert("c"))

	for _, err := range result.errs {
		require.ErrorIs(t, err, gorm.ErrDuplicatedKey)
	}
	assert.Empty(t, result.committedIndexes)
	assert.Empty(t, result.storedIDs)
}

func TestWrite_PanicInApplyFailsTheWholeBatch(t *testing.T) {
	result := runQueued(t, newInsert("a"), func(*gorm.DB) error { panic("defect") })

	for _, err := range result.errs {
		require.ErrorContains(t, err, "panic: defect")
	}
	assert.Empty(t, result.storedIDs)
}

func TestWrite_PanicAfterCommitBecomesTheOperationsError(t *testing.T) {
	writer := &batchWriter{db: testdb.Open(t, clockwork.NewFakeClock())}

	err := writer.write(newInsert("a"), func() { panic("defect") })

	assert.ErrorContains(t, err, "panic: defect")
}
