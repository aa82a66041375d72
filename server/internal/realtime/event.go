package realtime

// Event is the content of one server frame.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data,omitempty"`
}

// Resource names a kind of record in a resource.changed event.
type Resource string

// The resources that the app refetches on a resource.changed event.
const (
	ResourcePlan         Resource = "plan"
	ResourceValuation    Resource = "valuation"
	ResourceInvitation   Resource = "invitation"
	ResourceConnection   Resource = "connection"
	ResourceGroup        Resource = "group"
	ResourceConversation Resource = "conversation"
	ResourceDeal         Resource = "deal"
)

type resourceChange struct {
	Resource Resource `json:"resource"`
	ID       string   `json:"id"`
}

// PublishResourceChanged tells the apps of userIDs to refetch a record. For ResourceConnection,
// id is the other member's user id.
func (h *Hub) PublishResourceChanged(resource Resource, id string, userIDs ...string) {
	h.Publish(userIDs, Event{Type: "resource.changed", Data: resourceChange{Resource: resource, ID: id}})
}
