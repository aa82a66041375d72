//go:build !faults

package test

// The sizes of the fault tests in an ordinary run. The build tag "faults" selects the full ones.
const (
	killCount            = 3
	hangingCallCount     = 1
	reconnectSocketCount = 200
	soakDuration         = 0
)
