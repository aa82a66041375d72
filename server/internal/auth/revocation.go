package auth

import (
	"errors"

	"gorm.io/gorm"

	"covestly/internal/user"
)

// DeleteUserSessions ends every session of userID in the caller's transaction. Device tokens cascade
// from them. The caller closes the member's sockets after the commit.
func DeleteUserSessions(tx *gorm.DB, userID string) error {
	_, err := deleteSessions(tx.Where("user_id = ?", userID))
	return err
}

// RevokeUserCredentials is DeleteUserSessions that also erases the password and the reset code. It
// returns ErrIncorrectPassword when the password has changed since ConfirmPassword returned member.
func RevokeUserCredentials(tx *gorm.DB, member user.User) error {
	if err := replacePasswordHash(tx, member, ""); err != nil {
		return err
	}
	return DeleteUserSessions(tx, member.ID)
}

// RevokeAllCredentials deletes every session and reset code of a database that no server has open.
func RevokeAllCredentials(tx *gorm.DB) error {
	allRows := tx.Session(&gorm.Session{AllowGlobalUpdate: true})
	return errors.Join(allRows.Delete(&Session{}).Error, allRows.Delete(&passwordReset{}).Error)
}
