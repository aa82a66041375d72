package database

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The violations of the row-level rules. Each one is a programming error.
var (
	ErrOwnerMissing  = errors.New("the context has no owner")
	ErrOwnerMismatch = errors.New("the row's owner differs from the context's owner")
	ErrUnscopable    = errors.New("the statement cannot be limited to one owner")
)

const scopedWhereClause = "SCOPED WHERE"

type ownerAccessKey struct{}

type ownerAccess struct {
	ownerID    string
	isUnscoped bool
}

// WithOwner limits every statement on an owner-only table to the rows of ownerID.
func WithOwner(ctx context.Context, ownerID string) context.Context {
	return context.WithValue(ctx, ownerAccessKey{}, ownerAccess{ownerID: ownerID})
}

// WithoutOwnerScope lifts the row-level rules. It is only for jobs that span all members.
func WithoutOwnerScope(ctx context.Context) context.Context {
	return context.WithValue(ctx, ownerAccessKey{}, ownerAccess{isUnscoped: true})
}

// ownerScope is the GORM plugin that stands in for row-level policies, which SQLite lacks. It fails
// closed: a statement on an owner-only table runs for the context's owner or not at all.
// It does not parse conditions, so pass a subquery on such a table as a *gorm.DB, never as text.
type ownerScope struct {
	tables map[string]bool
}

// Name implements gorm.Plugin.
func (ownerScope) Name() string {
	return "covestly:owner_scope"
}

// Initialize implements gorm.Plugin.
func (s ownerScope) Initialize(db *gorm.DB) error {
	callbacks := db.Callback()
	return errors.Join(
		callbacks.Create().Before("*").Register(s.Name(), s.newCallback(assignOwner)),
		callbacks.Query().Before("*").Register(s.Name(), s.newCallback(filterByOwner)),
		callbacks.Row().Before("*").Register(s.Name(), s.newCallback(filterByOwner)),
		callbacks.Update().Before("*").Register(s.Name(), s.newCallback(filterByOwner)),
		callbacks.Delete().Before("*").Register(s.Name(), s.newCallback(filterByOwner)),
		callbacks.Raw().Before("*").Register(s.Name(), s.newCallback(filterByOwner)),
	)
}

type scopeFunc func(statement *gorm.Statement, ownerID string) error

func (s ownerScope) newCallback(applyScope scopeFunc) func(*gorm.DB) {
	return func(db *gorm.DB) {
		if err := s.enforceRules(db.Statement, applyScope); err != nil {
			_ = db.AddError(err) // AddError returns the error that it records.
			// GORM discards the error of a subquery. This unknown name fails the outer statement.
			db.Statement.SQL.WriteString(" row_level_rule_violation ")
		}
	}
}

func (s ownerScope) enforceRules(statement *gorm.Statement, applyScope scopeFunc) error {
	access, _ := statement.Context.Value(ownerAccessKey{}).(ownerAccess)
	if access.isUnscoped {
		return nil
	}
	for _, fragment := range listUnscopableFragments(statement) {
		text := strings.ToLower(fragment)
		for table := range s.tables {
			// The substring search spares most statements the slower split into identifiers.
			if strings.Contains(text, table) && slices.Contains(strings.FieldsFunc(text, isIdentifierSeparator), table) {
				return fmt.Errorf("raw SQL, Table or Joins on owner-only table %s: %w", table, ErrUnscopable)
			}
		}
	}
	if !s.tables[statement.Table] {
		return nil
	}
	if access.ownerID == "" {
		return fmt.Errorf("statement on owner-only table %s: %w", statement.Table, ErrOwnerMissing)
	}
	return applyScope(statement, access.ownerID)
}

// listUnscopableFragments returns the parts of a statement that name tables besides its model's.
func listUnscopableFragments(statement *gorm.Statement) []string {
	fragments := []string{statement.SQL.String()}
	if statement.TableExpr != nil {
		fragments = append(fragments, statement.TableExpr.SQL)
	}
	for _, join := range statement.Joins {
		fragments = append(fragments, join.Name)
		if statement.Schema == nil {
			continue
		}
		if relation, ok := statement.Schema.Relationships.Relations[join.Name]; ok {
			fragments = append(fragments, relation.FieldSchema.Table)
		}
	}
	return fragments
}

func isIdentifierSeparator(character rune) bool {
	return character != '_' && !unicode.IsLetter(character) && !unicode.IsDigit(character)
}

// addOwnerCondition groups the conditions of where, so that an OR among them cannot escape the owner's.
func addOwnerCondition(where clause.Where, ownerID string) clause.Where {
	ownerCondition := clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: ownerColumn}, Value: ownerID}
	if len(where.Exprs) == 0 {
		return clause.Where{Exprs: []clause.Expression{ownerCondition}}
	}
	return clause.Where{Exprs: []clause.Expression{ownerCondition, parenthesized{where}}}
}

type parenthesized struct {
	clause.Expression
}

// Build implements clause.Expression.
func (p parenthesized) Build(builder clause.Builder) {
	clause.Expr{SQL: "("}.Build(builder)
	p.Expression.Build(builder)
	clause.Expr{SQL: ")"}.Build(builder)
}

// filterByOwner has GORM build a scoped clause in place of WHERE. The statement's own WHERE stays as
// it is, so GORM still refuses an update or delete that has no condition.
func filterByOwner(statement *gorm.Statement, ownerID string) error {
	statement.Clauses[scopedWhereClause] = clause.Clause{Builder: func(_ clause.Clause, builder clause.Builder) {
		where, _ := statement.Clauses["WHERE"].Expression.(clause.Where)
		clause.Clause{Name: "WHERE", Expression: addOwnerCondition(where, ownerID)}.Build(builder)
	}}
	if index := slices.Index(statement.BuildClauses, "WHERE"); index >= 0 {
		statement.BuildClauses = slices.Clone(statement.BuildClauses)
		statement.BuildClauses[index] = scopedWhereClause
	}
	return nil
}

// assignOwner gives each inserted row the owner, and keeps an upsert off other owners' rows.
func assignOwner(statement *gorm.Statement, ownerID string) error {
	if onConflict, ok := statement.Clauses["ON CONFLICT"].Expression.(clause.OnConflict); ok && !onConflict.DoNothing {
		onConflict.Where = addOwnerCondition(onConflict.Where, ownerID)
		statement.AddClause(onConflict)
	}
	if statement.ReflectValue.Kind() != reflect.Slice {
		return assignRowOwner(statement, statement.ReflectValue, ownerID)
	}
	for _, row := range statement.ReflectValue.Seq2() {
		if err := assignRowOwner(statement, reflect.Indirect(row), ownerID); err != nil {
			return err
		}
	}
	return nil
}

func assignRowOwner(statement *gorm.Statement, row reflect.Value, ownerID string) error {
	if row.Kind() != reflect.Struct || statement.Schema.LookUpField(ownerColumn) == nil {
		return fmt.Errorf("insert into %s needs a model with an OwnerID field: %w", statement.Table, ErrUnscopable)
	}
	field := statement.Schema.LookUpField(ownerColumn)
	if rowOwnerID, isZero := field.ValueOf(statement.Context, row); !isZero && rowOwnerID != ownerID {
		return fmt.Errorf("insert into %s: %w", statement.Table, ErrOwnerMismatch)
	}
	return field.Set(statement.Context, row, ownerID)
}
