package deal

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
	"covestly/internal/realtime"
)

// Draft describes a new deal.
type Draft struct {
	// ID is optional. Repeating a Create with the same ID returns the first deal.
	ID string
	// GroupID is nil for the poster's connections.
	GroupID *string
	Terms   Terms
}

// change is what to publish once a write has committed.
type change struct {
	dealID       string
	recipientIDs []string
	// message is the created or cleared card in a group's chat, if any.
	message *chat.Change
}

// Create posts a deal and, for a group, its card in the group's chat. It returns a field error
// unless posterID is a member of the draft's group.
func (s *Service) Create(ctx context.Context, posterID string, draft Draft) (View, error) {
	deal := Deal{
		ID: cmp.Or(draft.ID, database.NewID()), PosterID: posterID,
		GroupID: draft.GroupID, AudienceID: *cmp.Or(draft.GroupID, &posterID),
	}
	return s.changeDeal(ctx, posterID, deal.ID, func(tx *gorm.DB) (created change, err error) {
		err = database.CreateOnce(tx.Model(&Deal{}).Where("poster_id = ?", posterID), deal.ID, func() error {
			if err := s.applyTerms(tx, &deal, draft.Terms); err != nil {
				return err
			}
			if err := s.createLimiter.Allow(posterID); err != nil {
				return err
			}
			created, err = s.insertDeal(tx, deal)
			return err
		})
		return created, err
	})
}

func (s *Service) insertDeal(tx *gorm.DB, deal Deal) (change, error) {
	created, err := buildChange(tx, deal)
	if err != nil {
		return change{}, err
	}
	if deal.GroupID != nil {
		if created.message, err = s.insertCard(tx, deal); err != nil {
			return change{}, err
		}
	}
	return created, tx.Create(&deal).Error
}

func (s *Service) insertCard(tx *gorm.DB, deal Deal) (*chat.Change, error) {
	var conversationID string
	if err := tx.Raw("SELECT id FROM conversations WHERE group_id = ?", deal.GroupID).Scan(&conversationID).Error; err != nil {
		return nil, fmt.Errorf("find conversation of group %s: %w", *deal.GroupID, err)
	}
	draft := chat.Draft{ConversationID: conversationID, SenderID: deal.PosterID, ClientID: database.NewID(), DealID: &deal.ID}
	message, err := chat.InsertMessage(tx, draft, s.clock.Now())
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, apperror.NewFieldError("groupId", apperror.FieldInvalid, "groupId must be a group of the caller, got %s", *deal.GroupID)
	}
	return &message, err
}

// Update replaces a deal's terms and marks it as edited, unless they are the same. It returns the
// errors of View.CheckEditable.
func (s *Service) Update(ctx context.Context, posterID, dealID string, terms Terms) (View, error) {
	return s.changeDeal(ctx, posterID, dealID, func(tx *gorm.DB) (change, error) {
		view, err := findView(tx, posterID, dealID)
		if err != nil {
			return change{}, err
		}
		if err := view.CheckEditable(posterID); err != nil {
			return change{}, err
		}
		deal := view.Deal
		if err := s.applyTerms(tx, &deal, terms); err != nil || deal.Terms == view.Terms {
			return change{}, err
		}
		if err := s.editLimiter.Allow(posterID); err != nil {
			return change{}, err
		}
		deal.EditedAt = new(s.clock.Now())
		if err := tx.Model(&deal).Select("*").Omit("id").Updates(deal).Error; err != nil {
			return change{}, fmt.Errorf("update deal %s: %w", dealID, err)
		}
		return buildChange(tx, deal)
	})
}

func (s *Service) applyTerms(tx *gorm.DB, deal *Deal, terms Terms) error {
	terms, err := parseTerms(terms, deal.Terms, s.clock.Now())
	if err != nil {
		return err
	}
	if terms.AttachmentKey != "" && terms.AttachmentKey != deal.AttachmentKey {
		if err := attachPDF(tx, deal.PosterID, terms.AttachmentKey); err != nil {
			return err
		}
	}
	deal.Terms, deal.SearchText = terms, terms.buildSearchText()
	return nil
}

// Close closes a deal to edits and to new interest (poster only). It stays readable.
func (s *Service) Close(ctx context.Context, posterID, dealID string) (View, error) {
	return s.changeDeal(ctx, posterID, dealID, func(tx *gorm.DB) (change, error) {
		view, err := findPostedView(tx, posterID, dealID)
		if err != nil || view.ClosedAt != nil {
			return change{}, err
		}
		if err := tx.Model(&Deal{ID: dealID}).Update("closed_at", s.clock.Now()).Error; err != nil {
			return change{}, fmt.Errorf("close deal %s: %w", dealID, err)
		}
		return buildChange(tx, view.Deal)
	})
}

// Delete deletes a deal with its PDF and its interests, and clears its card (poster only).
func (s *Service) Delete(ctx context.Context, posterID, dealID string) error {
	return s.writeAndPublish(ctx, func(tx *gorm.DB) (change, error) {
		view, err := findPostedView(tx, posterID, dealID)
		if err != nil {
			return change{}, err
		}
		return deleteDeal(tx, view.Deal)
	})
}

// Remove is Delete for an operator: it checks no permission, and runs recordAction in its transaction.
func (s *Service) Remove(ctx context.Context, dealID string, recordAction func(*gorm.DB) error) error {
	return s.writeAndPublish(ctx, func(tx *gorm.DB) (change, error) {
		deal, err := database.FindOne[Deal](tx.Where("id = ?", dealID))
		if err != nil {
			return change{}, err
		}
		if err := recordAction(tx); err != nil {
			return change{}, err
		}
		return deleteDeal(tx, deal)
	})
}

func deleteDeal(tx *gorm.DB, deal Deal) (change, error) {
	deleted, err := buildChange(tx, deal)
	if err != nil {
		return change{}, err
	}
	if deal.GroupID != nil {
		if deleted.message, err = clearCard(tx, deal.ID); err != nil {
			return change{}, err
		}
	}
	return deleted, tx.Delete(&deal).Error
}

func clearCard(tx *gorm.DB, dealID string) (*chat.Change, error) {
	card, err := database.FindOne[chat.Message](tx.Table("messages").Select("id").Where("deal_id = ?", dealID))
	if err != nil {
		return nil, fmt.Errorf("find message of deal %s: %w", dealID, err)
	}
	message, err := chat.ClearMessage(tx, card.ID)
	return &message, err
}

// buildChange returns a change for everyone who can see deal.
func buildChange(tx *gorm.DB, deal Deal) (change, error) {
	viewerIDs, err := listViewerIDs(tx, deal)
	return change{dealID: deal.ID, recipientIDs: viewerIDs}, err
}

// changeDeal is writeAndPublish for a write after which actorID still sees the deal.
func (s *Service) changeDeal(ctx context.Context, actorID, dealID string, write func(*gorm.DB) (change, error)) (view View, err error) {
	err = s.writeAndPublish(ctx, func(tx *gorm.DB) (change, error) {
		written, err := write(tx)
		if err == nil {
			view, err = findView(tx, actorID, dealID)
		}
		return written, err
	})
	return view, err
}

// writeAndPublish runs write in a transaction, and publishes its change after the commit.
func (s *Service) writeAndPublish(ctx context.Context, write func(*gorm.DB) (change, error)) error {
	var written change
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		written, err = write(tx)
		return err
	})
	if err != nil {
		return err
	}
	s.hub.PublishResourceChanged(realtime.ResourceDeal, written.dealID, written.recipientIDs...)
	if written.message != nil {
		s.chat.PublishChange(*written.message)
	}
	return nil
}
