package auth

import (
	"context"

	"covestly/internal/database"
)

// ListSessions returns a member's signed-in devices, most recently used first.
func (s *Service) ListSessions(ctx context.Context, userID string, page database.PageRequest) (database.Page[Session], error) {
	return database.Paginate(s.db.Read(ctx).Model(&Session{}).Where("user_id = ?", userID), page, database.Keyset[Session]{
		Columns:    []string{"last_used_at", "id"},
		Descending: true,
		GetValues:  func(session Session) []any { return []any{session.LastUsedAt, session.ID} },
	})
}

// GetSession returns apperror.ErrNotFound once the session has ended.
func (s *Service) GetSession(ctx context.Context, sessionID string) (Session, error) {
	return database.FindOne[Session](s.db.Read(ctx).Where("id = ?", sessionID))
}

// EndSession signs one device of userID out. It returns apperror.ErrNotFound for any other sessionID.
func (s *Service) EndSession(ctx context.Context, userID, sessionID string) error {
	if _, err := database.FindOne[Session](s.db.Read(ctx).Where("id = ? AND user_id = ?", sessionID, userID)); err != nil {
		return err
	}
	return s.deleteSession(ctx, sessionID)
}
