package user

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/file"
)

// ErrHandleTaken reports that another member has the handle.
var ErrHandleTaken = apperror.New(apperror.Conflict, "handle_taken", "handle belongs to another member").
	WithField("handle", apperror.FieldTaken)

// ProfileChanges lists the fields to change. A nil field is left as it is.
type ProfileChanges struct {
	DisplayName *string
	Handle      *string
	AboutMe     *string
	Interests   *[]string
	// PhotoKey is the key of a profile photo upload, or empty to remove the photo.
	PhotoKey *string
}

// Service reads and edits profiles.
type Service struct {
	db *database.DB
}

// NewService returns a Service on db.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// Get returns a user, or apperror.ErrNotFound.
func (s *Service) Get(ctx context.Context, userID string) (User, error) {
	return database.FindOne[User](s.db.Read(ctx).Where("id = ?", userID))
}

// UpdateProfile runs ApplyProfileChanges in its own transaction.
func (s *Service) UpdateProfile(ctx context.Context, userID string, changes ProfileChanges) (User, error) {
	var member User
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		member, err = ApplyProfileChanges(tx, userID, changes)
		return err
	})
	return member, err
}

// ApplyProfileChanges returns the changed user, ErrHandleTaken, or the errors of file.Attach.
func ApplyProfileChanges(tx *gorm.DB, userID string, changes ProfileChanges) (User, error) {
	member, err := database.FindOne[User](tx.Where("id = ?", userID))
	if err != nil {
		return User{}, err
	}
	applyTextChanges(&member, changes)
	member.PhotoKey, err = file.ReplaceAttachment(tx, member.ID, member.PhotoKey, changes.PhotoKey, file.PurposeProfilePhoto)
	if err != nil {
		return User{}, err
	}
	err = tx.Select("display_name", "handle", "about_me", "interests", "photo_key").Updates(&member).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, ErrHandleTaken
	}
	if err != nil {
		return User{}, fmt.Errorf("update profile: %w", err)
	}
	return member, indexUser(tx, member)
}

func applyTextChanges(member *User, changes ProfileChanges) {
	if changes.DisplayName != nil {
		member.DisplayName = *changes.DisplayName
	}
	if changes.Handle != nil {
		member.Handle = *changes.Handle
	}
	if changes.AboutMe != nil {
		member.AboutMe = *changes.AboutMe
	}
	if changes.Interests != nil {
		member.Interests = removeDuplicateTags(*changes.Interests)
	}
}

func removeDuplicateTags(tags []string) []string {
	uniqueTags := make([]string, 0, len(tags))
	for _, tag := range tags {
		if !slices.ContainsFunc(uniqueTags, func(other string) bool { return strings.EqualFold(tag, other) }) {
			uniqueTags = append(uniqueTags, tag)
		}
	}
	return uniqueTags
}
