package account

import "covestly/internal/database"

const (
	isInOwnedGroup  = "group_id IN (SELECT id FROM groups WHERE owner_id = @userID)"
	isOfDeletedDeal = "deal_id IN (SELECT id FROM deals WHERE poster_id = @userID OR " + isInOwnedGroup + ")"
)

// accountRemovals does to every table but messages and credentials what the schema's cascades would do
// in one transaction. Dependent rows come before the rows that they cascade from.
var accountRemovals = []database.BulkWrite{
	{Table: "support_tickets", Condition: "user_id = @userID"},

	// Deals come before connections and memberships, whose triggers read the audience's deals.
	{Table: "deal_interests", Key: "user_id, deal_id", Condition: "user_id = @userID"},
	{Table: "deal_interests", Key: "user_id, deal_id", Condition: isOfDeletedDeal},
	{Table: "deals", Condition: "poster_id = @userID"},
	{Table: "deals", Condition: isInOwnedGroup},

	{Table: "group_invites", Condition: "inviter_id = @userID"},
	{Table: "group_invites", Condition: "invitee_id = @userID"},
	{Table: "groups", Condition: "owner_id = @userID", BatchSize: 1},
	{Table: "group_members", Key: "group_id, user_id", Condition: "user_id = @userID"},
	{Table: "group_removals", Key: "group_id, user_id", Condition: "user_id = @userID"},

	// Connections come before participants, because a connected member can open a new conversation.
	{Table: "connections", Condition: "requester_id = @userID"},
	{Table: "connections", Condition: "addressee_id = @userID"},
	{Table: "blocks", Key: "blocker_id, blocked_id", Condition: "blocker_id = @userID"},
	{Table: "blocks", Key: "blocker_id, blocked_id", Condition: "blocked_id = @userID"},
	{Table: "participants", Key: "conversation_id, user_id", Condition: "user_id = @userID"},
	{Table: "participants", Key: "conversation_id, user_id", Condition: "peer_id = @userID", Assignments: "peer_id = NULL"},

	{Table: "reports", Condition: "author_id = @userID"},
	{Table: "reports", Condition: "reporter_id = @userID", Assignments: "reporter_id = NULL, details = ''"},
	{Table: "moderation_actions", Condition: "user_id = @userID", Assignments: "user_id = NULL, target_id = ''"},

	{Table: "documents", Condition: "owner_id = @userID"},
	{Table: "issuers", Condition: "owner_id = @userID"},
	{Table: "plans", Condition: "owner_id = @userID"},
	{Table: "valuations", Condition: "owner_id = @userID"},
	{Table: "ai_requests", Condition: "owner_id = @userID"},
	{Table: "files", Condition: "uploader_id = @userID"},

	{Table: "user_search_terms", Key: "field, term, record_id", Condition: "record_id = @userID"},
	{Table: "user_sort_keys", Key: "user_id", Condition: "user_id = @userID"},
	{Table: "user_interest_tags", Key: "user_id, tag", Condition: "user_id = @userID"},
	{Table: "disabled_notification_categories", Key: "user_id, category", Condition: "user_id = @userID"},
}
