package deal

import (
	"cmp"
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/search"
)

// closingSoonDayCount is the number of days after today within which a deal is closing soon.
const closingSoonDayCount = 14

// Filter selects a part of the feed. Its zero value selects all of it.
type Filter string

// The filters of a FeedRequest.
const (
	FilterClosingSoon Filter = "closing_soon"
	FilterInterested  Filter = "interested"
	FilterPosted      Filter = "posted"
)

// FeedRequest selects deals. Each zero field selects all of them.
type FeedRequest struct {
	Query    search.Query
	Category string
	GroupID  string
	Filter   Filter
	// Today is the viewer's date, with the layout time.DateOnly. It defaults to the UTC date.
	Today string
	Page  database.PageRequest
}

type feedEntry struct {
	ID        string
	CreatedAt time.Time
}

var feedKeyset = database.Keyset[feedEntry]{
	Columns:    []string{"created_at", "id"},
	Descending: true,
	GetValues:  func(entry feedEntry) []any { return []any{entry.CreatedAt, entry.ID} },
}

// List returns the deals that viewerID may read, newest first, without those of members whom
// viewerID blocked.
func (s *Service) List(ctx context.Context, viewerID string, request FeedRequest) (database.Page[View], error) {
	today, err := parseDate("today", cmp.Or(request.Today, s.clock.Now().UTC().Format(time.DateOnly)))
	if err != nil {
		return database.Page[View]{}, err
	}
	var page database.Page[View]
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		entries, err := database.Paginate(selectFeed(tx, viewerID, request, today), request.Page, feedKeyset)
		if err != nil {
			return err
		}
		dealIDs := make([]string, len(entries.Items))
		for index, entry := range entries.Items {
			dealIDs[index] = entry.ID
		}
		page.NextCursor = entries.NextCursor
		return selectViews(tx, viewerID).Where("deals.id IN ?", dealIDs).
			Order("deals.created_at DESC, deals.id DESC").Find(&page.Items).Error
	})
	return page, err
}

// selectFeed reads one index range for each of the viewer's audiences. SQLite leaves a range at
// its first entry that is older than the page, so the cost follows the number of audiences.
func selectFeed(tx *gorm.DB, viewerID string, request FeedRequest, today time.Time) *gorm.DB {
	query := tx.Model(&Deal{}).Select("id", "created_at").
		Scopes(excludeHiddenMembers("poster_id", viewerID), request.Query.MatchColumn("search_text"))

	switch {
	case request.Filter == FilterPosted:
		query = query.Where("poster_id = ?", viewerID)
	case request.Filter == FilterInterested:
		query = query.Where("id IN (SELECT deal_id FROM deal_interests WHERE user_id = ?)", viewerID)
	case request.GroupID != "":
		query = query.Where("audience_id = (SELECT group_id FROM group_members WHERE group_id = ? AND user_id = ?)", request.GroupID, viewerID)
	default:
		query = query.Where("audience_id IN ("+audienceIDsQuery+")", sql.Named("viewer", viewerID))
	}

	if request.GroupID != "" {
		query = query.Where("group_id = ?", request.GroupID)
	}
	if request.Category != "" {
		query = query.Where("category = ?", request.Category)
	}
	if request.Filter == FilterClosingSoon {
		query = query.Where("closed_at IS NULL AND closing_date BETWEEN ? AND ?",
			today.Format(time.DateOnly), today.AddDate(0, 0, closingSoonDayCount).Format(time.DateOnly))
	}
	return query
}
