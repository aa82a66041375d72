package group_test

import (
	"cmp"
	"log/slog"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"covestly/internal/apperror"
	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/group"
	"covestly/internal/notification"
	"covestly/internal/ratelimit"
	"covestly/internal/realtime"
	"covestly/test/testdb"
	"covestly/test/testproperty"
)

func TestMain(m *testing.M) {
	testproperty.RunWithFixedSeed(m)
}

// groupMachine applies each action to the service and to a model of the
// product's rules, and checks after each that both agree.
type groupMachine struct {
	service *group.Service
	db      *database.DB
	groupID string
	ownerID string
	userIDs []string

	isPublic   bool
	isMember   map[string]bool
	wasRemoved map[string]bool
	inviteIDs  map[string]string
}

func newService(db *database.DB, clock clockwork.Clock) *group.Service {
	logger := slog.New(slog.DiscardHandler)
	hub, notifications := realtime.NewHub(clock, logger), notification.NewService(db, nil, logger)
	limiter := ratelimit.Factory{Clock: clock}.New(ratelimit.Rule{Count: 1_000_000, Period: time.Minute})
	connections := connection.NewService(connection.Dependencies{
		DB: db, Clock: clock, Hub: hub, Notifications: notifications, RequestLimiter: limiter,
	})
	return group.NewService(group.Dependencies{
		DB: db, Clock: clock, Hub: hub, Notifications: notifications, Connections: connections,
		CreateLimiter: limiter, InviteLimiter: limiter,
	})
}

func TestGroupStateMachine_MatchesTheModel(t *testing.T) {
	clock := clockwork.NewFakeClock()
	db := testdb.Open(t, clock)
	service := newService(db, clock)
	ownerID := testdb.CreateUser(t, db, "Alex").ID
	userIDs := []string{testdb.CreateUser(t, db, "Dana").ID, testdb.CreateUser(t, db, "Tom").ID}

	rapid.Check(t, func(t *rapid.T) {
		created, err := service.Create(t.Context(), ownerID, group.Draft{Name: "Club", Visibility: group.VisibilityPrivate})
		require.NoError(t, err)
		t.Repeat(rapid.StateMachineActions(&groupMachine{
			service: service, db: db, groupID: created.ID, ownerID: ownerID, userIDs: userIDs,
			isMember: map[string]bool{}, wasRemoved: map[string]bool{}, inviteIDs: map[string]string{},
		}))
	})
}

func (m *groupMachine) drawUser(t *rapid.T) string {
	return rapid.SampledFrom(m.userIDs).Draw(t, "user")
}

func (m *groupMachine) drawInvitee(t *rapid.T) string {
	userID := m.drawUser(t)
	if m.inviteIDs[userID] == "" {
		t.SkipNow()
	}
	return userID
}

func (m *groupMachine) canSee(userID string) bool {
	return m.isPublic || m.isMember[userID] || m.inviteIDs[userID] != ""
}

func (m *groupMachine) addMember(userID string) {
	m.isMember[userID] = true
	delete(m.wasRemoved, userID)
	delete(m.inviteIDs, userID)
}

func (m *groupMachine) Join(t *rapid.T) {
	userID := m.drawUser(t)
	_, err := m.service.Join(t.Context(), userID, m.groupID)
	var expectedErr error
	switch {
	case !m.canSee(userID):
		expectedErr = apperror.ErrNotFound
	case m.wasRemoved[userID] && m.inviteIDs[userID] == "":
		expectedErr = group.ErrInviteRequired
	default:
		m.addMember(userID)
	}
	require.ErrorIs(t, err, expectedErr)
}

func (m *groupMachine) Invite(t *rapid.T) {
	userID := m.drawUser(t)
	invite, err := m.service.Invite(t.Context(), m.ownerID, m.groupID, userID)
	if m.isMember[userID] {
		require.ErrorIs(t, err, group.ErrAlreadyMember)
		return
	}
	require.NoError(t, err)
	require.Equal(t, cmp.Or(m.inviteIDs[userID], invite.ID), invite.ID, "a pending invite is not duplicated")
	m.inviteIDs[userID] = invite.ID
}

func (m *groupMachine) AcceptInvite(t *rapid.T) {
	userID := m.drawInvitee(t)
	_, err := m.service.AcceptInvite(t.Context(), userID, m.inviteIDs[userID])
	require.NoError(t, err)
	m.addMember(userID)
}

func (m *groupMachine) DeclineInvite(t *rapid.T) {
	userID := m.drawInvitee(t)
	require.NoError(t, m.service.DeclineInvite(t.Context(), userID, m.inviteIDs[userID]))
	delete(m.inviteIDs, userID)
}

func (m *groupMachine) RevokeInvite(t *rapid.T) {
	userID := m.drawInvitee(t)
	require.NoError(t, m.service.RevokeInvite(t.Context(), m.ownerID, m.inviteIDs[userID]))
	delete(m.inviteIDs, userID)
}

func (m *groupMachine) Leave(t *rapid.T) {
	userID := m.drawUser(t)
	m.applyDeparture(t, userID, m.service.Leave(t.Context(), userID, m.groupID))
}

func (m *groupMachine) RemoveMember(t *rapid.T) {
	userID := m.drawUser(t)
	m.wasRemoved[userID] = m.wasRemoved[userID] || m.isMember[userID]
	m.applyDeparture(t, userID, m.service.RemoveMember(t.Context(), m.ownerID, m.groupID, userID))
}

func (m *groupMachine) applyDeparture(t *rapid.T, userID string, err error) {
	if m.isMember[userID] {
		require.NoError(t, err)
	} else {
		require.ErrorIs(t, err, apperror.ErrNotFound)
	}
	delete(m.isMember, userID)
}

func (m *groupMachine) SetVisibility(t *rapid.T) {
	visibility := rapid.SampledFrom([]group.Visibility{group.VisibilityPublic, group.VisibilityPrivate}).Draw(t, "visibility")
	_, err := m.service.Update(t.Context(), m.ownerID, m.groupID, group.Changes{Visibility: &visibility})
	require.NoError(t, err)
	m.isPublic = visibility == group.VisibilityPublic
}

func (m *groupMachine) Check(t *rapid.T) {
	for _, userID := range m.userIDs {
		view, err := m.service.Get(t.Context(), userID, m.groupID)
		if !m.canSee(userID) {
			require.ErrorIs(t, err, apperror.ErrNotFound)
			continue
		}
		require.NoError(t, err)
		require.Equal(t, m.getExpectedMembership(userID), view.Membership)
		require.Equal(t, m.isMember[userID], view.ConversationID != "")
		require.Equal(t, len(m.isMember)+1, view.MemberCount)
	}

	var participantIDs []string
	require.NoError(t, m.db.Read(t.Context()).Table("participants").
		Where("conversation_id = (SELECT id FROM conversations WHERE group_id = ?)", m.groupID).Pluck("user_id", &participantIDs).Error)
	require.ElementsMatch(t, append(slices.Collect(maps.Keys(m.isMember)), m.ownerID), participantIDs)
}

func (m *groupMachine) getExpectedMembership(userID string) group.Membership {
	switch {
	case m.isMember[userID]:
		return group.MembershipMember
	case m.inviteIDs[userID] != "":
		return group.MembershipInvited
	case m.wasRemoved[userID]:
		return group.MembershipRemoved
	default:
		return group.MembershipNone
	}
}
