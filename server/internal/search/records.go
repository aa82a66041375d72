package search

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// maxSortKeyLength keeps a sort key short enough for a page cursor.
const maxSortKeyLength = 50

// UserText is the searchable part of a member's profile.
type UserText struct {
	DisplayName string
	Handle      string
	AboutMe     string
	Interests   []string
}

// userSortKey orders members by name, ignoring case and accents.
type userSortKey struct {
	UserID  string `gorm:"primaryKey"`
	SortKey string
}

// userInterestTag is a folded interest, by which members are suggested to each other.
type userInterestTag struct {
	UserID string
	Tag    string
}

// IndexUser replaces everything by which userID is found, sorted and
// suggested. Call it in the transaction that creates or edits the profile.
func IndexUser(tx *gorm.DB, userID string, text UserText) error {
	names := []string{text.DisplayName, text.Handle}
	descriptions := append([]string{text.AboutMe}, text.Interests...)
	if err := UserIndex.replaceTerms(tx, userID, names, descriptions); err != nil {
		return err
	}

	sortKey := userSortKey{UserID: userID, SortKey: truncateTerm([]rune(FoldText(text.DisplayName)), maxSortKeyLength)}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&sortKey).Error; err != nil {
		return fmt.Errorf("store sort key of user %s: %w", userID, err)
	}
	return replaceInterestTags(tx, userID, text.Interests)
}

func replaceInterestTags(tx *gorm.DB, userID string, interests []string) error {
	if err := tx.Where("user_id = ?", userID).Delete(&userInterestTag{}).Error; err != nil {
		return fmt.Errorf("delete interest tags of user %s: %w", userID, err)
	}
	for _, interest := range interests {
		tag := userInterestTag{UserID: userID, Tag: FoldText(interest)}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&tag).Error; err != nil {
			return fmt.Errorf("insert interest tag of user %s: %w", userID, err)
		}
	}
	return nil
}

// IndexGroup makes groupID findable by name and description.
func IndexGroup(tx *gorm.DB, groupID, name, description string) error {
	return GroupIndex.replaceTerms(tx, groupID, []string{name}, []string{description})
}

// UnindexGroup removes groupID from search.
func UnindexGroup(tx *gorm.DB, groupID string) error {
	return GroupIndex.replaceTerms(tx, groupID, nil, nil)
}
