package connection_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/test/testdb"
	"covestly/test/testproperty"
)

func TestMain(m *testing.M) {
	testproperty.RunWithFixedSeed(m)
}

// pair is ordered: from is the member who acts, or who views the other.
type pair struct{ from, to string }

func (p pair) reverse() pair { return pair{from: p.to, to: p.from} }

// connectionMachine applies each action to the service and to a model of the
// product's rules, and checks after each that both agree.
type connectionMachine struct {
	service *connection.Service
	clock   *clockwork.FakeClock
	pairs   []pair

	isPending   map[pair]bool
	isConnected map[pair]bool
	isBlocked   map[pair]bool
	declinedAt  map[pair]time.Time
}

func TestConnectionStateMachine_MatchesTheModel(t *testing.T) {
	clock := clockwork.NewFakeClockAt(time.Date(2027, 1, 1, 0, 0, 0, 0, time.UTC))
	service, db := newService(t, clock)

	rapid.Check(t, func(property *rapid.T) {
		userPair := pair{from: testdb.CreateUser(t, db, "Alex").ID, to: testdb.CreateUser(t, db, "Dana").ID}
		property.Repeat(rapid.StateMachineActions(&connectionMachine{
			service: service, clock: clock, pairs: []pair{userPair, userPair.reverse()},
			isPending: map[pair]bool{}, isConnected: map[pair]bool{}, isBlocked: map[pair]bool{}, declinedAt: map[pair]time.Time{},
		}))
	})
}

func (m *connectionMachine) drawPair(t *rapid.T) pair {
	return rapid.SampledFrom(m.pairs).Draw(t, "pair")
}

// drawPairWhere skips the action unless the drawn pair is in one of relations.
func (m *connectionMachine) drawPairWhere(t *rapid.T, relations ...map[pair]bool) pair {
	drawn := m.drawPair(t)
	for _, relation := range relations {
		if relation[drawn] {
			return drawn
		}
	}
	t.SkipNow()
	return drawn
}

func (m *connectionMachine) getMember(t *rapid.T, p pair) connection.Member {
	profile, err := m.service.GetProfile(t.Context(), p.from, p.to)
	require.NoError(t, err)
	return profile.Member
}

func (m *connectionMachine) isInCooldown(p pair) bool {
	declinedAt, wasDeclined := m.declinedAt[p]
	return wasDeclined && m.clock.Since(declinedAt) < 7*24*time.Hour
}

func (m *connectionMachine) setConnected(p pair, isConnected bool) {
	clear(m.isPending)
	m.isConnected[p], m.isConnected[p.reverse()] = isConnected, isConnected
}

func (m *connectionMachine) Request(t *rapid.T) {
	p := m.drawPair(t)
	_, _, err := m.service.Request(t.Context(), p.from, p.to)
	var expectedErr error
	switch {
	case m.isBlocked[p]:
		expectedErr = connection.ErrMemberBlocked
	case m.isBlocked[p.reverse()]:
		expectedErr = connection.ErrMemberUnavailable
	case m.isInCooldown(p):
		expectedErr = connection.ErrDeclinedRecently
	case m.isPending[p.reverse()]:
		m.setConnected(p, true)
	case !m.isConnected[p]:
		clear(m.declinedAt)
		m.isPending[p] = true
	}
	require.ErrorIs(t, err, expectedErr)
}

func (m *connectionMachine) Accept(t *rapid.T) {
	p := m.drawPairWhere(t, m.isPending)
	_, err := m.service.Accept(t.Context(), p.to, m.getMember(t, p).ConnectionID)
	require.NoError(t, err)
	m.setConnected(p, true)
}

func (m *connectionMachine) Decline(t *rapid.T) {
	p := m.drawPairWhere(t, m.isPending)
	_, err := m.service.Decline(t.Context(), p.to, m.getMember(t, p).ConnectionID)
	require.NoError(t, err)
	m.setConnected(p, false)
	m.declinedAt[p] = m.clock.Now()
}

func (m *connectionMachine) Remove(t *rapid.T) {
	p := m.drawPairWhere(t, m.isPending, m.isConnected)
	require.NoError(t, m.service.Remove(t.Context(), p.from, m.getMember(t, p).ConnectionID))
	m.setConnected(p, false)
}

func (m *connectionMachine) ToggleBlock(t *rapid.T) {
	p := m.drawPair(t)
	if m.isBlocked[p] {
		require.NoError(t, m.service.Unblock(t.Context(), p.from, p.to))
	} else {
		require.NoError(t, m.service.Block(t.Context(), p.from, p.to))
		m.setConnected(p, false)
	}
	m.isBlocked[p] = !m.isBlocked[p]
}

func (m *connectionMachine) AdvanceClock(t *rapid.T) {
	m.clock.Advance(time.Duration(rapid.IntRange(1, 7).Draw(t, "dayCount")) * 24 * time.Hour)
}

func (m *connectionMachine) Check(t *rapid.T) {
	for _, p := range m.pairs {
		require.Equal(t, m.getExpectedState(p), m.getMember(t, p).State)
		page, err := m.service.List(t.Context(), p.from, search.Query{}, database.PageRequest{})
		require.NoError(t, err)
		require.Equal(t, m.isConnected[p], len(page.Items) == 1)
	}
}

func (m *connectionMachine) getExpectedState(p pair) connection.State {
	switch {
	case m.isBlocked[p]:
		return connection.StateBlocked
	case m.isConnected[p]:
		return connection.StateConnected
	case m.isPending[p]:
		return connection.StateOutgoing
	case m.isPending[p.reverse()]:
		return connection.StateIncoming
	case m.isInCooldown(p):
		return connection.StateDeclined
	default:
		return connection.StateNone
	}
}
