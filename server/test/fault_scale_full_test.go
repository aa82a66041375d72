//go:build faults

package test

import "time"

// The sizes of the fault tests in `npm run test:faults`.
const (
	killCount = 50
	// hangingCallCount occupies every push worker.
	hangingCallCount     = 16
	reconnectSocketCount = 2000
	soakDuration         = 10 * time.Minute
)
