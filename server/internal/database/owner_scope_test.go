package database

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

var (
	alexNote  = note{ID: "a", OwnerID: "alex", Text: "Alex's"}
	elenaNote = note{ID: "e", OwnerID: "elena", Text: "Elena's"}
)

// openNotes returns a database with alexNote and elenaNote, and the context of Alex.
func openNotes(t *testing.T) (*DB, context.Context) {
	t.Helper()
	db := openFixture(t)
	require.NoError(t, insertRows(WithoutOwnerScope(t.Context()), db, []note{alexNote, elenaNote}))
	return db, WithOwner(t.Context(), "alex")
}

func listAllNotes(t *testing.T, db *DB) []note {
	t.Helper()
	var notes []note
	require.NoError(t, db.Read(WithoutOwnerScope(t.Context())).Order("id").Find(&notes).Error)
	return notes
}

func TestOwnerScope_FailsWithoutOwner(t *testing.T) {
	db, _ := openNotes(t)
	for name, run := range map[string]func(tx *gorm.DB) *gorm.DB{
		"Find":   func(tx *gorm.DB) *gorm.DB { return tx.Find(&[]note{}) },
		"Count":  func(tx *gorm.DB) *gorm.DB { return tx.Model(&note{}).Count(new(int64)) },
		"Scan":   func(tx *gorm.DB) *gorm.DB { return tx.Model(&note{}).Scan(&[]note{}) },
		"Create": func(tx *gorm.DB) *gorm.DB { return tx.Create(&note{ID: "b", OwnerID: "alex"}) },
		"Update": func(tx *gorm.DB) *gorm.DB { return tx.Model(&note{ID: "a"}).Update("text", "") },
		"Delete": func(tx *gorm.DB) *gorm.DB { return tx.Delete(&note{ID: "a"}) },
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, db.Write(t.Context(), func(tx *gorm.DB) error { return run(tx).Error }), ErrOwnerMissing)
		})
	}
}

func TestOwnerScope_FailsSubqueryWithoutOwner(t *testing.T) {
	db, _ := openNotes(t)
	subquery := db.Read(t.Context()).Model(&note{}).Select("id")

	err := db.Read(t.Context()).Where("id IN (?)", subquery).Find(&[]event{}).Error

	assert.ErrorContains(t, err, "row_level_rule_violation")
}

func TestOwnerScope_CountsOnlyOwnRows(t *testing.T) {
	db, ctx := openNotes(t)

	var rowCount int64
	require.NoError(t, db.Read(ctx).Model(&note{}).Count(&rowCount).Error)

	assert.EqualValues(t, 1, rowCount)
}

func TestOwnerScope_ScansOnlyOwnRows(t *testing.T) {
	db, ctx := openNotes(t)

	var texts []string
	require.NoError(t, db.Read(ctx).Model(&note{}).Select("text").Scan(&texts).Error)

	assert.Equal(t, []string{alexNote.Text}, texts)
}

func TestOwnerScope_ReadsOnlyOwnRows(t *testing.T) {
	db, ctx := openNotes(t)
	for name, query := range map[string]*gorm.DB{
		"no condition":    db.Read(ctx),
		"Or":              db.Read(ctx).Where("id = ?", "a").Or("id = ?", "e"),
		"OR in text":      db.Read(ctx).Where("id = 'a'\nOR\tid = 'e'"),
		"OR in scope":     db.Read(ctx).Scopes(func(tx *gorm.DB) *gorm.DB { return tx.Where("id = 'a'").Or("id = 'e'") }),
		"Unscoped":        db.Read(ctx).Unscoped(),
		"owner condition": db.Read(ctx).Where("owner_id IN ?", []string{"alex", "elena"}),
	} {
		t.Run(name, func(t *testing.T) {
			var notes []note
			require.NoError(t, query.Find(&notes).Error)
			assert.Equal(t, []note{alexNote}, notes)
		})
	}
}

func TestOwnerScope_LimitsSubquery(t *testing.T) {
	db, ctx := openNotes(t)
	require.NoError(t, insertRows(ctx, db, []event{{"a", baseTime}, {"e", baseTime}}))

	var events []event
	err := db.Read(ctx).Where("id IN (?)", db.Read(ctx).Model(&note{}).Select("id")).Find(&events).Error

	require.NoError(t, err)
	assert.Equal(t, []event{{"a", baseTime}}, events)
}

func TestOwnerScope_ChangesNoRowOfAnotherOwner(t *testing.T) {
	db, ctx := openNotes(t)
	for name, run := range map[string]func(tx *gorm.DB) *gorm.DB{
		"Update": func(tx *gorm.DB) *gorm.DB { return tx.Model(&note{ID: "e"}).Update("text", "") },
		"Delete": func(tx *gorm.DB) *gorm.DB { return tx.Delete(&note{ID: "e"}) },
		"upsert": func(tx *gorm.DB) *gorm.DB {
			return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&note{ID: "e"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			require.NoError(t, db.Write(ctx, func(tx *gorm.DB) error { return run(tx).Error }))
			assert.Equal(t, []note{alexNote, elenaNote}, listAllNotes(t, db))
		})
	}
}

func TestOwnerScope_RefusesUpdateAndDeleteWithoutCondition(t *testing.T) {
	db, ctx := openNotes(t)

	updateErr := db.Write(ctx, func(tx *gorm.DB) error { return tx.Model(&note{}).Update("text", "").Error })
	deleteErr := db.Write(ctx, func(tx *gorm.DB) error { return tx.Delete(&note{}).Error })

	require.ErrorIs(t, updateErr, gorm.ErrMissingWhereClause)
	require.ErrorIs(t, deleteErr, gorm.ErrMissingWhereClause)
}

func TestOwnerScope_AssignsOwnerOnInsert(t *testing.T) {
	db, ctx := openNotes(t)

	require.NoError(t, insertRows(ctx, db, &note{ID: "b"}))
	require.NoError(t, insertRows(ctx, db, []*note{{ID: "c"}}))

	assert.Equal(t, []note{alexNote, {ID: "b", OwnerID: "alex"}, {ID: "c", OwnerID: "alex"}, elenaNote}, listAllNotes(t, db))
}

func TestOwnerScope_RefusesInsertForAnotherOwner(t *testing.T) {
	db, ctx := openNotes(t)

	err := insertRows(ctx, db, []note{{ID: "b"}, {ID: "c", OwnerID: "elena"}})

	assert.ErrorIs(t, err, ErrOwnerMismatch)
}

func TestOwnerScope_RefusesSQLThatItCannotLimit(t *testing.T) {
	db, ctx := openNotes(t)
	for name, run := range map[string]func(tx *gorm.DB) *gorm.DB{
		"Raw":       func(tx *gorm.DB) *gorm.DB { return tx.Raw(`SELECT * FROM "Notes"`).Scan(&[]note{}) },
		"BindQuery": func(tx *gorm.DB) *gorm.DB { return BindQuery(tx, "SELECT * FROM notes").Scan(&[]note{}) },
		"Exec":      func(tx *gorm.DB) *gorm.DB { return tx.Exec("DELETE FROM notes") },
		"Table":     func(tx *gorm.DB) *gorm.DB { return tx.Table("notes AS n").Find(&[]note{}) },
		"Joins":     func(tx *gorm.DB) *gorm.DB { return tx.Joins("JOIN notes USING (id)").Find(&[]event{}) },
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, db.Write(ctx, func(tx *gorm.DB) error { return run(tx).Error }), ErrUnscopable)
		})
	}
}

func TestOwnerScope_AppliesAgainBelowOptOut(t *testing.T) {
	db, _ := openNotes(t)

	var notes []note
	err := db.Read(WithOwner(WithoutOwnerScope(t.Context()), "elena")).Find(&notes).Error

	require.NoError(t, err)
	assert.Equal(t, []note{elenaNote}, notes)
}

func TestOwner_IsImmutable(t *testing.T) {
	db, _ := openNotes(t)

	err := db.Write(WithoutOwnerScope(t.Context()), func(tx *gorm.DB) error {
		return tx.Model(&note{ID: "a"}).Update("owner_id", "elena").Error
	})

	assert.ErrorContains(t, err, "owner_id is immutable")
}
