package auth

import (
	"errors"

	"gorm.io/gorm"
)

// RevokeAllCredentials deletes every session and reset code of a database that no server has open.
func RevokeAllCredentials(tx *gorm.DB) error {
	allRows := tx.Session(&gorm.Session{AllowGlobalUpdate: true})
	return errors.Join(allRows.Delete(&Session{}).Error, allRows.Delete(&passwordReset{}).Error)
}
