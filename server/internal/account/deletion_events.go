package account

import (
	"database/sql"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"covestly/internal/realtime"
)

// maxQueriedIDCount stays below SQLite's limit on a statement's parameters.
const maxQueriedIDCount = 1000

const selectStaleRelations = `
	WITH peers (id) AS (
		SELECT addressee_id FROM connections WHERE requester_id = @userID
		UNION SELECT requester_id FROM connections WHERE addressee_id = @userID
		UNION SELECT blocker_id FROM blocks WHERE blocked_id = @userID
		UNION SELECT user_id FROM participants WHERE peer_id = @userID
	), affected_groups (id) AS (
		SELECT group_id FROM group_members WHERE user_id = @userID
		UNION SELECT group_id FROM group_invites WHERE invitee_id = @userID AND status = 'pending'
	), affected_deals (id, audience_id) AS (
		-- One event refreshes every deal on a screen, so one deal stands for each audience.
		SELECT max(id), audience_id FROM deals WHERE poster_id = @userID OR group_id IN (SELECT id FROM groups WHERE owner_id = @userID)
		GROUP BY audience_id
	)
	SELECT 'connection' AS resource, @userID AS id, id AS recipient_id FROM peers
	UNION SELECT 'group', group_id, user_id FROM group_members WHERE group_id IN affected_groups
	UNION SELECT 'group', group_id, invitee_id FROM group_invites WHERE inviter_id = @userID AND status = 'pending'
	UNION SELECT 'deal', id, peer_id FROM affected_deals JOIN connection_edges ON user_id = audience_id
	UNION SELECT 'deal', id, user_id FROM affected_deals JOIN group_members ON group_id = audience_id
	UNION SELECT 'deal', id, poster_id FROM deals WHERE id IN (SELECT deal_id FROM deal_interests WHERE user_id = @userID)`

const selectStaleConversations = `
	SELECT iif(group_id IS NULL, 'connection', 'group') AS resource, coalesce(group_id, @userID) AS id, user_id AS recipient_id
	FROM conversations JOIN participants ON conversation_id = conversations.id
	WHERE conversations.id IN @conversationIDs`

type staleRecord struct {
	Resource    realtime.Resource
	ID          string
	RecipientID string
}

// staleRecords is the set of what other members' apps must refetch once an account is deleted.
type staleRecords map[staleRecord]struct{}

// addRelations reads rows that the deletion removes, so it runs first.
func (r staleRecords) addRelations(query *gorm.DB, userID string) error {
	return r.addRows(query.Raw(selectStaleRelations, sql.Named("userID", userID)))
}

// addConversations covers the conversations in which userID posted, also in groups that they had left.
func (r staleRecords) addConversations(query *gorm.DB, userID string, conversationIDs []string) error {
	for batch := range slices.Chunk(conversationIDs, maxQueriedIDCount) {
		if err := r.addRows(query.Raw(selectStaleConversations, sql.Named("userID", userID), sql.Named("conversationIDs", batch))); err != nil {
			return err
		}
	}
	return nil
}

func (r staleRecords) addRows(query *gorm.DB) error {
	var records []staleRecord
	if err := query.Scan(&records).Error; err != nil {
		return fmt.Errorf("list stale records: %w", err)
	}
	for _, record := range records {
		r[record] = struct{}{}
	}
	return nil
}

func (r staleRecords) publish(hub *realtime.Hub) {
	for record := range r {
		hub.PublishResourceChanged(record.Resource, record.ID, record.RecipientID)
	}
}
