package user

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ExcludeSuspended returns a GORM scope that drops the rows whose column names a suspended member.
func ExcludeSuspended(column string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("? NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)", clause.Column{Name: column})
	}
}

// ExcludeDeleted is a GORM scope on users that drops the rows which an unfinished account deletion
// keeps. Those are suspended, so only a query that admits suspended members needs it.
func ExcludeDeleted(query *gorm.DB) *gorm.DB {
	return query.Where("id NOT IN (SELECT user_id FROM deleted_accounts)")
}
