package connection

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/user"
)

// maxListedMutualCount is the number of mutual connections that a profile names.
const maxListedMutualCount = 5

// State is a member's relation to the viewer. A block against the viewer is StateNone.
type State string

// The states of a Member.
const (
	StateNone      State = "none"
	StateSelf      State = "self"
	StateOutgoing  State = "outgoing"
	StateIncoming  State = "incoming"
	StateConnected State = "connected"
	StateDeclined  State = "declined"
	StateBlocked   State = "blocked"
)

// Member is a user as a viewer sees them.
type Member struct {
	User      user.Summary
	Interests []string
	State     State
	// ConnectionID is set in the states outgoing, incoming and connected.
	ConnectionID string
	// RequestAllowedAt is set in the state declined.
	RequestAllowedAt *time.Time
	// MutualConnectionCount is not computed for connected members, except in a Profile.
	MutualConnectionCount int
}

// Profile is a Member with the details that only their own screen shows.
type Profile struct {
	Member
	AboutMe           string
	MutualConnections []user.Summary
	CreatedAt         time.Time
}

// GetProfile returns the profile of userID as viewerID sees it. A suspended
// member is apperror.ErrNotFound.
func (s *Service) GetProfile(ctx context.Context, viewerID, userID string) (profile Profile, err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		account, err := database.FindOne[user.User](tx.Select("about_me", "created_at").Where("id = ? AND suspended_at IS NULL", userID))
		if err != nil {
			return err
		}
		members, err := s.loadMembers(tx, viewerID, []string{userID})
		if err != nil {
			return err
		}
		profile = Profile{Member: members[0], AboutMe: account.AboutMe, CreatedAt: account.CreatedAt}
		if userID == viewerID {
			return nil
		}

		var mutualIDs []string
		if err := selectMutualEdges(tx, viewerID, []string{userID}).Pluck("theirs.peer_id", &mutualIDs).Error; err != nil {
			return err
		}
		profile.MutualConnectionCount = len(mutualIDs)
		listedIDs := mutualIDs[:min(len(mutualIDs), maxListedMutualCount)]
		return tx.Where("id IN ?", listedIDs).Order("display_name").Find(&profile.MutualConnections).Error
	})
	return profile, err
}

// loadMembers returns the members userIDs in that order, with a fixed number of
// queries. Each id must exist in tx.
func (s *Service) loadMembers(tx *gorm.DB, viewerID string, userIDs []string) ([]Member, error) {
	var accounts []user.User
	var connections []Connection
	var blockedIDs []string
	err := errors.Join(
		tx.Select("id", "display_name", "handle", "photo_key", "interests").Where("id IN ?", userIDs).Find(&accounts).Error,
		selectBetween(tx, viewerID, userIDs...).Find(&connections).Error,
		tx.Model(&Block{}).Where("blocker_id = ? AND blocked_id IN ?", viewerID, userIDs).Pluck("blocked_id", &blockedIDs).Error,
	)
	if err != nil {
		return nil, err
	}

	members := make([]Member, len(userIDs))
	for _, account := range accounts {
		summary := user.Summary{ID: account.ID, DisplayName: account.DisplayName, Handle: account.Handle, PhotoKey: account.PhotoKey}
		members[slices.Index(userIDs, account.ID)] = Member{User: summary, Interests: account.Interests, State: StateNone}
	}
	for _, connection := range connections {
		members[slices.Index(userIDs, connection.getPeerID(viewerID))].applyConnection(connection, viewerID, s.clock.Now())
	}
	for index, userID := range userIDs {
		if userID == viewerID {
			members[index].State = StateSelf
		} else if slices.Contains(blockedIDs, userID) {
			members[index].State, members[index].RequestAllowedAt = StateBlocked, nil
		}
	}
	return members, loadMutualCounts(tx, viewerID, members)
}

func (m *Member) applyConnection(connection Connection, viewerID string, now time.Time) {
	switch {
	case connection.Status == StatusAccepted:
		m.State, m.ConnectionID = StateConnected, connection.ID
	case connection.Status == StatusPending && connection.RequesterID == viewerID:
		m.State, m.ConnectionID = StateOutgoing, connection.ID
	case connection.Status == StatusPending:
		m.State, m.ConnectionID = StateIncoming, connection.ID
	case connection.isInCooldown(viewerID, now):
		m.State, m.RequestAllowedAt = StateDeclined, new(connection.getCooldownEnd())
	}
}

func loadMutualCounts(tx *gorm.DB, viewerID string, members []Member) error {
	indexByID := make(map[string]int)
	for index, member := range members {
		if member.State != StateConnected && member.State != StateSelf {
			indexByID[member.User.ID] = index
		}
	}
	var rows []struct {
		UserID      string
		MutualCount int
	}
	err := selectMutualEdges(tx, viewerID, slices.Collect(maps.Keys(indexByID))).
		Select("theirs.user_id, COUNT(*) AS mutual_count").Group("theirs.user_id").Find(&rows).Error
	for _, row := range rows {
		members[indexByID[row.UserID]].MutualConnectionCount = row.MutualCount
	}
	return err
}

// selectMutualEdges selects the edges, aliased theirs, from userIDs to the connections of viewerID.
func selectMutualEdges(tx *gorm.DB, viewerID string, userIDs []string) *gorm.DB {
	return tx.Table("connection_edges AS theirs").
		Where("theirs.user_id IN ?", userIDs).
		Where("EXISTS (SELECT 1 FROM connection_edges WHERE user_id = ? AND peer_id = theirs.peer_id)", viewerID).
		Scopes(user.ExcludeSuspended("theirs.peer_id"))
}
