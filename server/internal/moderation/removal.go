package moderation

import (
	"context"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/deal"
	"covestly/internal/group"
	"covestly/internal/user"
)

// removedDisplayName replaces the name in a cleared profile.
const removedDisplayName = "Covestly member"

// recordFunc writes the action's record, in the transaction of the removal.
type recordFunc = func(tx *gorm.DB) error

// removal is a pending removal of authorID's content.
type removal struct {
	authorID string
	target   Target
	run      func(record recordFunc) error
}

// RemoveContent deletes a message, group or deal, or clears a member's profile. It returns
// apperror.ErrNotFound, and a field error for any other target type.
func (s *Service) RemoveContent(ctx context.Context, target Target, annotation Annotation) error {
	pending, err := s.prepareRemoval(ctx, target)
	if err != nil {
		return err
	}
	return pending.run(func(tx *gorm.DB) error {
		return recordAction(tx, ActionRemove, pending.authorID, pending.target, annotation)
	})
}

func (s *Service) prepareRemoval(ctx context.Context, target Target) (removal, error) {
	id := target.TargetID
	byID := s.db.Read(ctx).Where("id = ?", id)
	switch target.TargetType {
	case TargetMember:
		member, err := findMember(s.db.Read(ctx), id)
		return removal{member.ID, Target{TargetMember, member.ID}, func(record recordFunc) error {
			return s.clearProfile(ctx, member.ID, record)
		}}, err
	case TargetMessage:
		message, err := findNamed[chat.Message](byID.Where("NOT is_deleted"), TargetMessage, id)
		if err != nil {
			return removal{}, err
		}
		return removal{*message.SenderID, target, func(record recordFunc) error { return s.clearMessage(ctx, id, record) }}, nil
	case TargetGroup:
		found, err := findNamed[group.Group](byID, TargetGroup, id)
		return removal{found.OwnerID, target, func(record recordFunc) error { return s.dependencies.Groups.Remove(ctx, found, record) }}, err
	case TargetDeal:
		found, err := findNamed[deal.Deal](byID, TargetDeal, id)
		return removal{found.PosterID, target, func(record recordFunc) error { return s.dependencies.Deals.Remove(ctx, id, record) }}, err
	default:
		return removal{}, apperror.NewFieldError("type", apperror.FieldInvalid,
			"type must be member, message, group or deal, got %q", target.TargetType)
	}
}

func (s *Service) clearProfile(ctx context.Context, userID string, record recordFunc) error {
	changes := user.ProfileChanges{DisplayName: new(removedDisplayName), AboutMe: new(""), Interests: &[]string{}, PhotoKey: new("")}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		if _, err := user.ApplyProfileChanges(tx, userID, changes); err != nil {
			return err
		}
		return record(tx)
	})
}

func (s *Service) clearMessage(ctx context.Context, messageID string, record recordFunc) error {
	var change chat.Change
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if change, err = chat.ClearMessage(tx, messageID); err != nil {
			return err
		}
		return record(tx)
	})
	if err != nil {
		return err
	}
	s.dependencies.Chat.PublishChange(change)
	return nil
}
