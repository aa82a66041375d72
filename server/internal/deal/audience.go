package deal

import (
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/user"
)

// isInAudienceExpression is true while @viewer belongs to the audience of the row "deals". A block
// ends a connection, so it needs no condition of its own. It avoids audience_id, in which a group's
// id, chosen by a client, is indistinguishable from a member's.
const isInAudienceExpression = `(
	deals.group_id IS NULL AND EXISTS (SELECT 1 FROM connection_edges WHERE user_id = @viewer AND peer_id = deals.poster_id)
	OR EXISTS (SELECT 1 FROM group_members WHERE group_id = deals.group_id AND user_id = @viewer))`

// audienceIDsQuery selects the audience_id of each audience that includes @viewer.
const audienceIDsQuery = `
	SELECT @viewer
	UNION ALL SELECT peer_id FROM connection_edges WHERE user_id = @viewer
	UNION ALL SELECT group_id FROM group_members WHERE user_id = @viewer`

// keepVisible returns a GORM scope that keeps the deals that viewerID may read.
func keepVisible(viewerID string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("(deals.poster_id = @viewer OR "+isInAudienceExpression+")", sql.Named("viewer", viewerID)).
			Scopes(user.ExcludeSuspended("deals.poster_id"))
	}
}

// excludeHiddenMembers returns a GORM scope that drops the rows whose column names a member who is
// suspended or whom viewerID blocked. column is trusted SQL.
func excludeHiddenMembers(column, viewerID string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(column+" NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", viewerID).
			Scopes(user.ExcludeSuspended(column))
	}
}

// listViewerIDs returns the poster and the current audience of a deal.
func listViewerIDs(tx *gorm.DB, deal Deal) ([]string, error) {
	var viewerIDs []string
	err := tx.Raw(`
		SELECT @poster
		UNION SELECT peer_id FROM connection_edges WHERE user_id = @poster AND @group IS NULL
		UNION SELECT user_id FROM group_members WHERE group_id = @group`,
		sql.Named("poster", deal.PosterID), sql.Named("group", deal.GroupID)).Scan(&viewerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list viewers of deal %s: %w", deal.ID, err)
	}
	return viewerIDs, nil
}
