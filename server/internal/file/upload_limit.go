package file

import (
	"sync"

	"covestly/internal/apperror"
)

// maxConcurrentUploadCount bounds the disk space that a member holds outside the quota, which
// counts only finished uploads.
const maxConcurrentUploadCount = 16

// uploadCounter counts each member's uploads in progress. It is safe for concurrent use.
type uploadCounter struct {
	mutex           sync.Mutex
	countByUploader map[string]int
}

func (c *uploadCounter) acquire(uploaderID string) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countByUploader[uploaderID] == maxConcurrentUploadCount {
		return apperror.ErrRateLimited.WithMessage("a member may run at most %d uploads at once", maxConcurrentUploadCount)
	}
	c.countByUploader[uploaderID]++
	return nil
}

func (c *uploadCounter) release(uploaderID string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.countByUploader[uploaderID]--
	if c.countByUploader[uploaderID] == 0 {
		delete(c.countByUploader, uploaderID)
	}
}
