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

// removal is a pending removal of authorID's content.
type removal struct {
	authorID string
	target   Target
	run      func() error
}

// RemoveContent deletes a message, group or deal, or clears a member's profile. It returns
// apperror.ErrNotFound, and a field error for any other target type.
func (s *Service) RemoveContent(ctx context.Context, target Target, annotation Annotation) error {
	// A client that disconnects must not separate a removal from its record.
	ctx = context.WithoutCancel(ctx)
	pending, err := s.prepareRemoval(ctx, target)
	if err != nil {
		return err
	}
	if err := pending.run(); err != nil {
		return err
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return recordAction(tx, ActionRemove, pending.authorID, pending.target, annotation)
	})
}

func (s *Service) prepareRemoval(ctx context.Context, target Target) (removal, error) {
	id := target.TargetID
	byID := s.db.Read(ctx).Where("id = ?", id)
	switch target.TargetType {
	case TargetMember:
		member, err := findMember(s.db.Read(ctx), id)
		return removal{member.ID, Target{TargetMember, member.ID}, func() error { return s.clearProfile(ctx, member.ID) }}, err
	case TargetMessage:
		message, err := findNamed[chat.Message](byID.Where("NOT is_deleted"), TargetMessage, id)
		if err != nil {
			return removal{}, err
		}
		return removal{*message.SenderID, target, func() error { return s.clearMessage(ctx, id) }}, nil
	case TargetGroup:
		record, err := findNamed[group.Group](byID, TargetGroup, id)
		return removal{record.OwnerID, target, func() error { return s.dependencies.Groups.Delete(ctx, record.OwnerID, id) }}, err
	case TargetDeal:
		record, err := findNamed[deal.Deal](byID, TargetDeal, id)
		return removal{record.PosterID, target, func() error { return s.dependencies.Deals.Remove(ctx, id) }}, err
	default:
		return removal{}, apperror.NewFieldError("type", apperror.FieldInvalid,
			"type must be member, message, group or deal, got %q", target.TargetType)
	}
}

func (s *Service) clearProfile(ctx context.Context, userID string) error {
	_, err := s.dependencies.Users.UpdateProfile(ctx, userID, user.ProfileChanges{
		DisplayName: new(removedDisplayName), AboutMe: new(""), Interests: &[]string{}, PhotoKey: new(""),
	})
	return err
}

func (s *Service) clearMessage(ctx context.Context, messageID string) error {
	var change chat.Change
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		change, err = chat.ClearMessage(tx, messageID)
		return err
	})
	if err != nil {
		return err
	}
	s.dependencies.Chat.PublishChange(change)
	return nil
}
