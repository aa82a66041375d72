// Package push describes push notifications and sends them through a self-hosted gorush gateway.
package push

// Platform is the operating system that issued a device token.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Target is the screen that a tap on a notification opens.
type Target string

// The targets, as in the PushTarget schema of openapi.yaml.
const (
	TargetConversation Target = "conversation"
	TargetInvitations  Target = "invitations"
	TargetUser         Target = "user"
	TargetPlan         Target = "plan"
	TargetValuation    Target = "valuation"
)

// Device is the address of one app installation.
type Device struct {
	UserID   string
	Token    string
	Platform Platform
}

// Payload is the content of a notification. It appears on lock screens, so it never holds an
// amount from a plan or valuation.
type Payload struct {
	Title  string
	Body   string
	Target Target
	// TargetID is the id of the record to open. It is empty for TargetInvitations.
	TargetID string
}
