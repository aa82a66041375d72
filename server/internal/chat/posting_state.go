package chat

import (
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/user"
)

// canPostExpression is true when the row "participant" may post in the row "conversation".
const canPostExpression = `(conversation.kind = 'group' OR EXISTS (
	SELECT 1 FROM connection_edges WHERE user_id = participant.user_id AND peer_id = participant.peer_id))`

// postingStateQuery reads what a send needs in one row. The id lists are aggregated because the
// driver's cost for each row would dominate in a group of 250.
//
// The casts keep the statement compiled. SQLite plans a join with the value of a bare parameter,
// and therefore compiles it again on every run, which takes ten times as long as running it.
const postingStateQuery = `
SELECT sender.display_name, sender.handle, sender.photo_key, conversation.revision, ` + canPostExpression + `,
	(SELECT name FROM groups WHERE id = conversation.group_id),
	(SELECT string_agg(user_id, ' ') FROM participants WHERE conversation_id = conversation.id),
	(SELECT string_agg(user_id, ' ') FROM participants WHERE conversation_id = conversation.id AND is_muted),
	(SELECT string_agg(blocker_id, ' ') FROM blocks WHERE blocked_id = sender.id)
FROM participants AS participant
JOIN conversations AS conversation ON conversation.id = participant.conversation_id
JOIN users AS sender ON sender.id = participant.user_id
WHERE participant.conversation_id = CAST(? AS TEXT) AND participant.user_id = CAST(? AS TEXT)`

// postingState is a conversation as it concerns one member who is about to post.
type postingState struct {
	sender         user.Summary
	revision       int64
	groupName      *string
	participantIDs idList
	mutedUserIDs   idList
	blockerIDs     idList
}

// idList scans a space-separated string_agg result, which is NULL without rows.
type idList []string

func (l *idList) Scan(value any) error {
	var text sql.NullString
	err := text.Scan(value)
	*l = strings.Fields(text.String)
	return err
}

// findPostingState returns ErrNotFound or ErrConnectionRequired when senderID may not post.
func findPostingState(query *gorm.DB, conversationID, senderID string) (postingState, error) {
	state := postingState{sender: user.Summary{ID: senderID}}
	var canPost bool
	err := database.BindQuery(query, postingStateQuery, conversationID, senderID).Row().Scan(
		&state.sender.DisplayName, &state.sender.Handle, &state.sender.PhotoKey, &state.revision, &canPost,
		&state.groupName, &state.participantIDs, &state.mutedUserIDs, &state.blockerIDs,
	)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return postingState{}, apperror.ErrNotFound
	case err != nil:
		return postingState{}, fmt.Errorf("find posting state of conversation %s: %w", conversationID, err)
	case !canPost:
		return postingState{}, ErrConnectionRequired
	default:
		return state, nil
	}
}

// listListenerIDs returns the other participants who have not blocked the sender.
func (s postingState) listListenerIDs() []string {
	return slices.DeleteFunc(slices.Clone(s.participantIDs), func(userID string) bool {
		return userID == s.sender.ID || slices.Contains(s.blockerIDs, userID)
	})
}

func (s postingState) listPushRecipientIDs() []string {
	return slices.DeleteFunc(s.listListenerIDs(), func(userID string) bool {
		return slices.Contains(s.mutedUserIDs, userID)
	})
}
