package group

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/internal/user"
)

// Candidate is a user whom an owner might invite.
type Candidate struct {
	User       user.Summary
	Membership Membership
}

var inviteKeyset = database.Keyset[Invite]{
	Columns:    []string{"created_at", "id"},
	Descending: true,
	GetValues:  func(invite Invite) []any { return []any{invite.CreatedAt, invite.ID} },
}

// selectPendingInvites omits the invites of a suspended owner.
func selectPendingInvites(tx *gorm.DB) *gorm.DB {
	return tx.Model(&Invite{}).Preload("Inviter").Preload("Invitee").
		Where("status = ?", InvitePending).Scopes(user.ExcludeSuspended("inviter_id"))
}

// ListSentInvites returns a group's pending invites, newest first (owner only).
func (s *Service) ListSentInvites(ctx context.Context, ownerID, groupID string, request database.PageRequest) (page database.Page[Invite], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		view, err := findOwnedView(tx, ownerID, groupID)
		if err != nil {
			return err
		}
		page, err = database.Paginate(selectPendingInvites(tx).Where("group_id = ?", groupID), request, inviteKeyset)
		for index := range page.Items {
			page.Items[index].Group = view
		}
		return err
	})
	return page, err
}

// ListReceivedInvites returns the pending invites of userID, newest first.
func (s *Service) ListReceivedInvites(ctx context.Context, userID string, request database.PageRequest) (page database.Page[Invite], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		page, err = database.Paginate(selectPendingInvites(tx).Where("invitee_id = ?", userID), request, inviteKeyset)
		if err != nil {
			return err
		}
		groupIDs := make([]string, len(page.Items))
		for index, invite := range page.Items {
			groupIDs[index] = invite.GroupID
		}
		var views []View
		err = selectViews(tx, userID).Where("groups.id IN ?", groupIDs).Find(&views).Error
		for _, view := range views {
			page.Items[slices.Index(groupIDs, view.ID)].Group = view
		}
		return err
	})
	return page, err
}

// CountReceivedInvites returns the number of invites that await the answer of userID.
func (s *Service) CountReceivedInvites(ctx context.Context, userID string) (int, error) {
	var inviteCount int64
	err := selectPendingInvites(s.db.Read(ctx)).Where("invitee_id = ?", userID).Count(&inviteCount).Error
	return int(inviteCount), err
}

// ListCandidates returns the members who match input, or for a blank input the
// owner's connections, each with their relation to the group (owner only).
func (s *Service) ListCandidates(ctx context.Context, ownerID, groupID, input string, request database.PageRequest) (database.Page[Candidate], error) {
	if _, err := findOwnedView(s.db.Read(ctx), ownerID, groupID); err != nil {
		return database.Page[Candidate]{}, err
	}
	page, err := s.findCandidates(ctx, ownerID, input, request)
	if err != nil {
		return page, err
	}
	userIDs := make([]string, len(page.Items))
	for index, candidate := range page.Items {
		userIDs[index] = candidate.User.ID
	}
	memberships, err := findMemberships(s.db.Read(ctx), groupID, userIDs)
	for index, userID := range userIDs {
		page.Items[index].Membership = cmp.Or(memberships[userID], MembershipNone)
	}
	return page, err
}

func (s *Service) findCandidates(ctx context.Context, ownerID, input string, request database.PageRequest) (page database.Page[Candidate], err error) {
	if query := search.ParseQuery(input); query.IsEmpty() {
		connections, err := s.connections.List(ctx, ownerID, query, request)
		for _, view := range connections.Items {
			page.Items = append(page.Items, Candidate{User: view.Peer.User})
		}
		page.NextCursor = connections.NextCursor
		return page, err
	}
	members, err := s.connections.SearchMembers(ctx, ownerID, input, request)
	for _, member := range members.Items {
		page.Items = append(page.Items, Candidate{User: member.User})
	}
	page.NextCursor = members.NextCursor
	return page, err
}

// findMemberships returns the relation of each of userIDs to a group, by user id.
func findMemberships(tx *gorm.DB, groupID string, userIDs []string) (map[string]Membership, error) {
	var rows []struct {
		ID         string
		Membership Membership
	}
	err := joinMembership(tx.Table("users"), groupID, clause.Column{Name: "users.id"}).
		Select("users.id, "+membershipColumn).Where("users.id IN ?", userIDs).Find(&rows).Error
	memberships := make(map[string]Membership, len(rows))
	for _, row := range rows {
		memberships[row.ID] = row.Membership
	}
	return memberships, err
}
