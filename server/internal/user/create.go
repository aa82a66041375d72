package user

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"regexp"
	"strconv"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/search"
)

const (
	minHandleLength = 3
	// maxHandleBaseLength leaves room for a numeric suffix within a handle's 30 characters.
	maxHandleBaseLength = 20
	maxHandleSuffix     = 1_000_000_000
	fallbackHandleBase  = "member"
)

// ErrEmailTaken reports that another account has the email address.
var ErrEmailTaken = apperror.New(apperror.Conflict, "email_taken", "email already has an account").
	WithField("email", apperror.FieldTaken)

var handleSeparators = regexp.MustCompile(`[^a-z0-9]+`)

// Create inserts a user with a free handle derived from displayName. It returns ErrEmailTaken.
func Create(tx *gorm.DB, email, passwordHash, displayName string) (User, error) {
	handle, err := findFreeHandle(tx, deriveHandleBase(displayName))
	if err != nil {
		return User{}, fmt.Errorf("find a free handle: %w", err)
	}
	member := User{
		ID:           database.NewID(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  displayName,
		Handle:       handle,
		Interests:    []string{},
	}
	err = tx.Create(&member).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, ErrEmailTaken
	}
	if err != nil {
		return User{}, fmt.Errorf("insert user: %w", err)
	}
	return member, indexUser(tx, member)
}

func deriveHandleBase(displayName string) string {
	base := strings.TrimLeft(handleSeparators.ReplaceAllString(search.FoldText(displayName), "_"), "_")
	base = strings.TrimRight(base[:min(len(base), maxHandleBaseLength)], "_")
	if len(base) < minHandleLength {
		return fallbackHandleBase
	}
	return base
}

// findFreeHandle tries base, then random suffixes of growing length, so that a common name costs a
// few lookups however many members share it.
func findFreeHandle(tx *gorm.DB, base string) (string, error) {
	handle := base
	for suffixLimit := 100; ; suffixLimit = min(10*suffixLimit, maxHandleSuffix) {
		isTaken, err := database.Exists(tx.Model(&User{}).Where("handle = ?", handle))
		if err != nil || !isTaken {
			return handle, err
		}
		handle = base + strconv.Itoa(rand.IntN(suffixLimit)) //nolint:gosec // A handle is public.
	}
}

func indexUser(tx *gorm.DB, member User) error {
	return search.IndexUser(tx, member.ID, search.UserText{
		DisplayName: member.DisplayName,
		Handle:      member.Handle,
		AboutMe:     member.AboutMe,
		Interests:   member.Interests,
	})
}
