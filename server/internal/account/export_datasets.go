package account

import (
	"gorm.io/gorm"

	"covestly/internal/document"
	"covestly/internal/plan"
	"covestly/internal/valuation"
)

// dataset is one JSON file of the export: the member's rows of one table.
// Columns are listed by name, so a new one is private until it is added here.
type dataset struct {
	fileName string
	table    string
	// model is set for an owner-only table, which the row-level rules limit to the member.
	model any
	// condition limits a shared table to the rows of @userID.
	condition string
	// keyColumn is unique among the member's rows.
	keyColumn string
	order     string
	// columns is a select list. Its names appear in camelCase.
	columns string
	// jsonColumns are the columns whose text is JSON.
	jsonColumns []string
}

var datasets = []dataset{
	{
		fileName: "profile.json", table: "users", condition: "id = @userID", keyColumn: "id", order: "id",
		columns:     "id, email, display_name, handle, photo_key, about_me, interests, created_at",
		jsonColumns: []string{"interests"},
	},
	{
		fileName: "devices.json", table: "sessions", condition: "user_id = @userID", keyColumn: "id", order: "created_at",
		columns: "device_name, created_at, last_used_at",
	},
	{
		fileName: "disabled_notifications.json", table: "disabled_notification_categories",
		condition: "user_id = @userID", keyColumn: "category", order: "category",
		columns: "category",
	},
	{
		fileName: "connections.json", table: "connections",
		condition: "(requester_id = @userID OR addressee_id = @userID)", keyColumn: "id", order: "created_at",
		columns: "id, requester_id, addressee_id, status, created_at, " +
			selectHandle("requester_id", "requester_handle") + ", " + selectHandle("addressee_id", "addressee_handle"),
	},
	{
		fileName: "blocked_members.json", table: "blocks", condition: "blocker_id = @userID", keyColumn: "blocked_id", order: "created_at",
		columns: "blocked_id, created_at, " + selectHandle("blocked_id", "blocked_handle"),
	},
	{
		fileName: "owned_groups.json", table: "groups", condition: "owner_id = @userID", keyColumn: "id", order: "created_at",
		columns: "id, name, description, visibility, photo_key, member_count, created_at",
	},
	{
		fileName: "group_memberships.json", table: "group_members", condition: "user_id = @userID", keyColumn: "group_id", order: "joined_at",
		columns: "group_id, role, joined_at, (SELECT name FROM groups WHERE id = group_id) AS group_name",
	},
	{
		fileName: "group_invites.json", table: "group_invites",
		condition: "(inviter_id = @userID OR invitee_id = @userID)", keyColumn: "id", order: "created_at",
		columns: "group_id, inviter_id, invitee_id, status, created_at",
	},
	{
		fileName: "conversations.json", table: "participants", condition: "user_id = @userID", keyColumn: "conversation_id", order: "conversation_id",
		columns: "conversation_id, peer_id, is_muted, " + selectHandle("peer_id", "peer_handle") +
			", (SELECT group_id FROM conversations WHERE id = conversation_id) AS group_id",
	},
	{
		fileName: "sent_messages.json", table: "messages", keyColumn: "client_id", order: "sent_at, id",
		condition: "sender_id = @userID AND conversation_id NOT IN deleted_conversations",
		columns:   "id, conversation_id, text, image_key, reply_to_message_id, deal_id, is_deleted, sent_at",
	},
	{
		fileName: "plans.json", table: "plans", model: &plan.Plan{}, keyColumn: "id", order: "created_at",
		columns: "id, title, scenario, goals, horizon_years, risk, currency, initial_balance, monthly_contribution, " +
			"target_amount, status, summary, steps, assumptions, projection, created_at, generated_at",
		jsonColumns: []string{"goals", "steps", "assumptions", "projection"},
	},
	{
		fileName: "valuations.json", table: "valuations", model: &valuation.Valuation{}, keyColumn: "id", order: "created_at",
		columns: "id, title, category, description, photo_keys, currency, status, low, mid, high, confidence, " +
			"reasoning, history, created_at",
		jsonColumns: []string{"photo_keys", "history"},
	},
	{
		fileName: "documents.json", table: "documents", model: &document.Document{}, keyColumn: "id", order: "uploaded_at",
		columns: "id, name, doc_type, tax_year, notes, issuer_id, replaces_document_id, file_key, uploaded_at",
	},
	{
		fileName: "issuers.json", table: "issuers", model: &document.Issuer{}, keyColumn: "id", order: "sort_name",
		columns: "id, name, first_tax_year, last_tax_year",
	},
	{
		fileName: "deals.json", table: "deals", condition: "poster_id = @userID", keyColumn: "id", order: "created_at",
		columns: "id, group_id, title, sponsor, category, relation, summary, minimum_amount, currency, target_return_percent, " +
			"closing_date, link, attachment_key, attachment_name, created_at, edited_at, closed_at",
	},
	{
		fileName: "deal_interests.json", table: "deal_interests", condition: "user_id = @userID", keyColumn: "deal_id", order: "created_at",
		columns: "deal_id, created_at, (SELECT title FROM deals WHERE id = deal_id) AS deal_title",
	},
	{
		fileName: "support_tickets.json", table: "support_tickets", condition: "user_id = @userID", keyColumn: "id", order: "created_at",
		columns: "id, subject, body, created_at",
	},
	{
		// The copy of the reported content is another member's, so it is left out.
		fileName: "reports.json", table: "reports", condition: "reporter_id = @userID", keyColumn: "id", order: "created_at",
		columns: "id, target_type, reason, details, created_at",
	},
}

func selectHandle(idColumn, alias string) string {
	return "(SELECT handle FROM users WHERE users.id = " + idColumn + ") AS " + alias
}

func (d dataset) buildQuery(db *gorm.DB, userID string) *gorm.DB {
	if d.model != nil {
		return db.Model(d.model).Order(d.order)
	}
	return db.Table(d.table).Where(d.condition, map[string]any{"userID": userID}).Order(d.order)
}
