package deal

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

// Interest is one member's interest in a deal. A trigger deletes it when the member leaves the
// deal's audience.
type Interest struct {
	UserID    string `gorm:"primaryKey"`
	DealID    string `gorm:"primaryKey"`
	CreatedAt time.Time
	User      user.Summary `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Interest) TableName() string { return "deal_interests" }

var interestKeyset = database.Keyset[Interest]{
	Columns:    []string{"created_at", "user_id"},
	Descending: true,
	GetValues:  func(interest Interest) []any { return []any{interest.CreatedAt, interest.UserID} },
}

// AddInterest marks viewerID as interested. It returns apperror.ErrForbidden to the poster, and
// ErrClosed for a closed deal.
func (s *Service) AddInterest(ctx context.Context, viewerID, dealID string) (View, error) {
	return s.changeInterest(ctx, viewerID, dealID, func(tx *gorm.DB, view View) error {
		switch {
		case view.PosterID == viewerID:
			return apperror.ErrForbidden.WithMessage("the poster cannot be interested in deal %s", dealID)
		case view.ClosedAt != nil:
			return ErrClosed
		default:
			return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Interest{UserID: viewerID, DealID: dealID}).Error
		}
	})
}

// RemoveInterest withdraws the interest of viewerID, if any.
func (s *Service) RemoveInterest(ctx context.Context, viewerID, dealID string) (View, error) {
	return s.changeInterest(ctx, viewerID, dealID, func(tx *gorm.DB, _ View) error {
		return tx.Delete(&Interest{UserID: viewerID, DealID: dealID}).Error
	})
}

// changeInterest informs only viewerID and the poster: informing the audience would make thousands
// of apps refetch for each tap.
func (s *Service) changeInterest(ctx context.Context, viewerID, dealID string, write func(*gorm.DB, View) error) (View, error) {
	return s.changeDeal(ctx, viewerID, dealID, func(tx *gorm.DB) (change, error) {
		view, err := findView(tx, viewerID, dealID)
		if err != nil {
			return change{}, err
		}
		return change{dealID: dealID, recipientIDs: []string{viewerID, view.PosterID}}, write(tx, view)
	})
}

// ListInterests returns the interested members, newest first (poster only), without those who are
// suspended or whom the poster blocked.
func (s *Service) ListInterests(ctx context.Context, posterID, dealID string, request database.PageRequest) (page database.Page[Interest], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		if _, err := findPostedView(tx, posterID, dealID); err != nil {
			return err
		}
		query := tx.Preload("User").Where("deal_id = ?", dealID).Scopes(excludeHiddenMembers("user_id", posterID))
		page, err = database.Paginate(query, request, interestKeyset)
		return err
	})
	return page, err
}
