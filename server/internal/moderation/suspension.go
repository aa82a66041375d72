package moderation

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/auth"
	"covestly/internal/mail"
	"covestly/internal/user"
)

const (
	suspensionSubject = "Your Covestly account is suspended"
	suspensionBody    = `We suspended your Covestly account for breaking the terms of use. You can't sign in while it is suspended. Your documents, plans and valuations have not been deleted.

To appeal, or to ask for a copy or the deletion of your data, write to %s.
`
	reinstatementSubject = "Your Covestly account is active again"
	reinstatementBody    = "We lifted the suspension of your Covestly account. You can sign in again.\n"
)

// SuspendMember ends the sessions, sockets and pushes of the member with this id, handle or email
// address, refuses their sign-in, and tells them by mail. It returns apperror.ErrNotFound and
// ErrAlreadySuspended.
func (s *Service) SuspendMember(ctx context.Context, identifier string, annotation Annotation) error {
	var member user.User
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if member, err = findMember(tx, identifier); err != nil {
			return err
		}
		if member.SuspendedAt != nil {
			return ErrAlreadySuspended
		}
		if err := tx.Model(&member).Update("suspended_at", s.dependencies.Clock.Now()).Error; err != nil {
			return fmt.Errorf("suspend member %s: %w", member.ID, err)
		}
		if err := auth.DeleteUserSessions(tx, member.ID); err != nil {
			return fmt.Errorf("end sessions of member %s: %w", member.ID, err)
		}
		return recordAction(tx, ActionSuspend, member.ID, Target{TargetMember, member.ID}, annotation)
	})
	if err != nil {
		return err
	}
	s.dependencies.Hub.CloseUserSockets(member.ID)
	s.sendNotice(member, suspensionSubject, fmt.Sprintf(suspensionBody, s.dependencies.SupportEmail))
	return nil
}

// ReinstateMember lifts a suspension and tells the member by mail. It returns apperror.ErrNotFound
// and ErrNotSuspended.
func (s *Service) ReinstateMember(ctx context.Context, identifier string, annotation Annotation) error {
	var member user.User
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if member, err = findMember(tx, identifier); err != nil {
			return err
		}
		if member.SuspendedAt == nil {
			return ErrNotSuspended
		}
		if err := tx.Model(&member).Update("suspended_at", nil).Error; err != nil {
			return fmt.Errorf("reinstate member %s: %w", member.ID, err)
		}
		return recordAction(tx, ActionReinstate, member.ID, Target{TargetMember, member.ID}, annotation)
	})
	if err != nil {
		return err
	}
	s.sendNotice(member, reinstatementSubject, reinstatementBody)
	return nil
}

func (s *Service) sendNotice(member user.User, subject, body string) {
	s.dependencies.Outbox.Enqueue(mail.Message{To: member.Email, ReplyTo: s.dependencies.SupportEmail, Subject: subject, Body: body})
}

// findMember accepts an id, a handle or an email address. No text is valid as two of them.
func findMember(query *gorm.DB, identifier string) (user.User, error) {
	key := strings.ToLower(strings.TrimPrefix(strings.TrimSpace(identifier), "@"))
	matches := query.Where("id = ? OR handle = ? OR email = ?", key, key, key).Scopes(user.ExcludeDeleted)
	return findNamed[user.User](matches, TargetMember, identifier)
}
