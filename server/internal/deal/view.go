package deal

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

const viewColumns = `deals.*,
	poster.display_name AS poster_display_name, poster.handle AS poster_handle, poster.photo_key AS poster_photo_key,
	(SELECT name FROM groups JOIN group_members ON group_members.group_id = groups.id
		WHERE groups.id = deals.group_id AND group_members.user_id = @viewer) AS group_name,
	(SELECT size_bytes FROM files WHERE key = deals.attachment_key) AS attachment_size_bytes,
	(SELECT count(*) FROM deal_interests WHERE deal_id = deals.id) AS interest_count,
	EXISTS (SELECT 1 FROM deal_interests WHERE user_id = @viewer AND deal_id = deals.id) AS is_interested`

// View is a deal as one member sees it.
type View struct {
	Deal
	PosterDisplayName string
	PosterHandle      string
	PosterPhotoKey    *string
	// GroupName is nil unless the viewer is a member of the deal's group.
	GroupName           *string
	AttachmentSizeBytes int64
	InterestCount       int
	IsInterested        bool
}

// GetPoster returns the summary of the member who posted the deal.
func (v View) GetPoster() user.Summary {
	return user.Summary{ID: v.PosterID, DisplayName: v.PosterDisplayName, Handle: v.PosterHandle, PhotoKey: v.PosterPhotoKey}
}

// CheckEditable returns nil if viewerID, for whom the view was read, may change the terms.
// Otherwise it returns apperror.ErrForbidden or ErrClosed.
func (v View) CheckEditable(viewerID string) error {
	switch {
	case v.PosterID != viewerID:
		return errPosterOnly
	case v.GroupID != nil && v.GroupName == nil:
		return apperror.ErrForbidden.WithMessage("the poster is no longer a member of group %s", *v.GroupID)
	case v.ClosedAt != nil:
		return ErrClosed
	default:
		return nil
	}
}

// Get returns a deal as viewerID sees it.
func (s *Service) Get(ctx context.Context, viewerID, dealID string) (View, error) {
	return findView(s.db.Read(ctx), viewerID, dealID)
}

func selectViews(query *gorm.DB, viewerID string) *gorm.DB {
	return query.Table("deals").
		Select(viewColumns, sql.Named("viewer", viewerID)).
		Joins("JOIN users AS poster ON poster.id = deals.poster_id").
		Scopes(keepVisible(viewerID))
}

func findView(query *gorm.DB, viewerID, dealID string) (View, error) {
	return database.FindOne[View](selectViews(query, viewerID).Where("deals.id = ?", dealID))
}

func findPostedView(query *gorm.DB, posterID, dealID string) (View, error) {
	view, err := findView(query, posterID, dealID)
	if err == nil && view.PosterID != posterID {
		return View{}, errPosterOnly
	}
	return view, err
}
