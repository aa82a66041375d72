package blob

import (
	"fmt"
	"os"
	"syscall"
)

// SetMinFreeBytes makes Write fail with syscall.ENOSPC while the disk has less free space than
// minFreeBytes, which leaves that space to the database. Call it before the first Write.
func (s *Store) SetMinFreeBytes(minFreeBytes uint64) {
	s.minFreeBytes = minFreeBytes
}

// freeSpaceWriter checks before each write, so concurrent uploads cannot pass the limit together.
type freeSpaceWriter struct {
	file         *os.File
	minFreeBytes uint64
}

func (w freeSpaceWriter) Write(data []byte) (int, error) {
	var disk syscall.Statfs_t
	if err := syscall.Statfs(w.file.Name(), &disk); err != nil {
		return 0, fmt.Errorf("read free disk space: %w", err)
	}
	if freeBytes := disk.Bavail * uint64(disk.Bsize); freeBytes < w.minFreeBytes { //nolint:gosec // A block size is positive.
		return 0, fmt.Errorf("%d bytes are free and MIN_FREE_DISK_BYTES is %d: %w", freeBytes, w.minFreeBytes, syscall.ENOSPC)
	}
	return w.file.Write(data)
}
