package group

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/search"
)

// Membership is a user's relation to a group.
type Membership string

// The memberships. A removed member who has a pending invite is MembershipInvited.
const (
	MembershipNone    Membership = "none"
	MembershipInvited Membership = "invited"
	MembershipRemoved Membership = "removed"
	MembershipMember  Membership = "member"
	MembershipOwner   Membership = "owner"
)

// View is a Group as one user sees it.
type View struct {
	Group
	Membership Membership
	// ConversationID is set for members only.
	ConversationID string
	// InviteID is set for MembershipInvited only.
	InviteID string
	// JoinedAt is set for members only.
	JoinedAt *time.Time
}

func (v View) isMember() bool {
	return v.Membership == MembershipMember || v.Membership == MembershipOwner
}

// membershipColumn computes a Membership from the tables of joinMembership.
const membershipColumn = `CASE
	WHEN group_members.role IS NOT NULL THEN group_members.role
	WHEN group_invites.id IS NOT NULL THEN 'invited'
	WHEN group_removals.user_id IS NOT NULL THEN 'removed'
	ELSE 'none' END AS membership`

// joinMembership joins the rows that relate a user to a group. groupID and
// userID are each a value or a clause.Column.
func joinMembership(statement *gorm.DB, groupID, userID any) *gorm.DB {
	return statement.
		Joins("LEFT JOIN group_members ON group_members.group_id = ? AND group_members.user_id = ?", groupID, userID).
		Joins("LEFT JOIN group_removals ON group_removals.group_id = ? AND group_removals.user_id = ?", groupID, userID).
		Joins(`LEFT JOIN group_invites
			ON group_invites.group_id = ? AND group_invites.invitee_id = ? AND group_invites.status = 'pending'`, groupID, userID)
}

// selectViews selects a View of each group that viewerID may see.
func selectViews(tx *gorm.DB, viewerID string) *gorm.DB {
	return joinMembership(tx.Table("groups"), clause.Column{Name: "groups.id"}, viewerID).
		Joins("LEFT JOIN conversations ON conversations.group_id = group_members.group_id").
		Select(`groups.*, group_members.joined_at, conversations.id AS conversation_id,
			group_invites.id AS invite_id, `+membershipColumn).
		Where("groups.visibility = ? OR membership IN ('owner', 'member', 'invited')", VisibilityPublic)
}

func findView(tx *gorm.DB, viewerID, groupID string) (View, error) {
	return database.FindOne[View](selectViews(tx, viewerID).Where("groups.id = ?", groupID))
}

func findOwnedView(tx *gorm.DB, ownerID, groupID string) (View, error) {
	view, err := findView(tx, ownerID, groupID)
	if err == nil && view.Membership != MembershipOwner {
		return View{}, apperror.ErrForbidden.WithMessage("the caller is not the owner of group %s", groupID)
	}
	return view, err
}

// Get returns a group as viewerID sees it.
func (s *Service) Get(ctx context.Context, viewerID, groupID string) (View, error) {
	return findView(s.db.Read(ctx), viewerID, groupID)
}

// List returns the groups of userID, most recently joined first.
func (s *Service) List(ctx context.Context, userID string, request database.PageRequest) (database.Page[View], error) {
	query := selectViews(s.db.Read(ctx), userID).Where("group_members.user_id = ?", userID)
	return database.Paginate(query, request, database.Keyset[View]{
		Columns:    []string{"group_members.joined_at", "group_members.group_id"},
		Descending: true,
		GetValues:  func(view View) []any { return []any{*view.JoinedAt, view.ID} },
	})
}

// SearchPublic returns the public groups that match query, best first. For an
// empty query it returns the largest ones that viewerID can join.
func (s *Service) SearchPublic(ctx context.Context, viewerID string, query search.Query, request database.PageRequest) (database.Page[View], error) {
	db := s.db.Read(ctx)
	if query.IsEmpty() {
		joinable := selectViews(db, viewerID).
			Where("groups.visibility = ? AND groups.member_count < ?", VisibilityPublic, MaxMemberCount).
			Where("membership IN ('none', 'invited')")
		return database.Paginate(joinable, request, database.Keyset[View]{
			Columns:    []string{"groups.member_count", "groups.id"},
			Descending: true,
			GetValues:  func(view View) []any { return []any{view.MemberCount, view.ID} },
		})
	}

	matchIDs, err := search.GroupIndex.FindMatches(db, query)
	if err != nil {
		return database.Page[View]{}, err
	}
	idPage, err := search.PaginateMatches(matchIDs, request)
	if err != nil {
		return database.Page[View]{}, err
	}
	page := database.Page[View]{NextCursor: idPage.NextCursor}
	// The unary plus makes SQLite look the ids up instead of scanning every public group.
	err = selectViews(db, viewerID).Where("groups.id IN ? AND +groups.visibility = ?", idPage.Items, VisibilityPublic).Find(&page.Items).Error
	slices.SortFunc(page.Items, func(left, right View) int {
		return slices.Index(idPage.Items, left.ID) - slices.Index(idPage.Items, right.ID)
	})
	return page, err
}
