package connection

import (
	"context"
	"errors"
	"slices"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/internal/user"
)

// SearchMembers returns the members who match input: the holder of that exact
// handle, then the connections of viewerID whose name or handle matches, then
// everyone else in the order of search.Index.FindMatches.
func (s *Service) SearchMembers(ctx context.Context, viewerID, input string, request database.PageRequest) (page database.Page[Member], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		matchIDs, err := findMatchingMemberIDs(tx, viewerID, input)
		if err != nil {
			return err
		}
		idPage, err := search.PaginateMatches(matchIDs, request)
		if err != nil {
			return err
		}
		page.NextCursor = idPage.NextCursor
		page.Items, err = s.loadMembers(tx, viewerID, idPage.Items)
		return err
	})
	return page, err
}

func findMatchingMemberIDs(tx *gorm.DB, viewerID, input string) ([]string, error) {
	query := search.ParseQuery(input)
	if query.IsEmpty() {
		return nil, nil
	}
	handle := strings.TrimPrefix(search.FoldText(input), "@")

	var handleIDs, connectedIDs []string
	indexedIDs, err := search.UserIndex.FindMatches(tx, query)
	err = errors.Join(
		err,
		tx.Model(&user.User{}).Where("handle = ?", handle).Pluck("id", &handleIDs).Error,
		tx.Model(&connectionEdge{}).Where("user_id = ?", viewerID).
			Scopes(search.UserIndex.MatchRecordName("connection_edges.peer_id", query)).
			Limit(search.MaxMatchCount).Pluck("peer_id", &connectedIDs).Error,
	)
	if err != nil {
		return nil, err
	}
	return removeHiddenIDs(tx, viewerID, search.MergeMatches(handleIDs, connectedIDs, indexedIDs))
}

// removeHiddenIDs drops from userIDs the viewer, suspended members, and both sides of a block.
func removeHiddenIDs(tx *gorm.DB, viewerID string, userIDs []string) ([]string, error) {
	var hiddenIDs []string
	err := tx.Raw(`
		SELECT blocked_id FROM blocks WHERE blocker_id = @viewerID AND blocked_id IN @userIDs
		UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = @viewerID AND blocker_id IN @userIDs
		UNION ALL SELECT id FROM users WHERE suspended_at IS NOT NULL AND id IN @userIDs`,
		map[string]any{"viewerID": viewerID, "userIDs": userIDs}).Scan(&hiddenIDs).Error
	if err != nil {
		return nil, err
	}
	return slices.DeleteFunc(userIDs, func(userID string) bool {
		return userID == viewerID || slices.Contains(hiddenIDs, userID)
	}), nil
}
