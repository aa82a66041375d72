package chat

import (
	"covestly/internal/notification"
	"covestly/internal/realtime"
)

// Change is a created or cleared message with its audience, as of the transaction that wrote it.
type Change struct {
	Message Message
	// RecipientIDs are the participants to inform. It is empty when the operation was a repetition
	// that changed nothing.
	RecipientIDs []string
	// Origin is the socket that sent the message, if any. It awaits an acknowledgement.
	Origin *realtime.Socket

	notification notification.Notification
	// deletedDealID is set when the cleared message was a card, whose deal a trigger deletes.
	deletedDealID *string
}

// OnMessageChange sets the function that turns each committed change into socket events. It is
// called once during wiring, and listener must not block.
func (s *Service) OnMessageChange(listener func(Change)) {
	s.changeListener = listener
}

// PublishChange informs the participants by socket and push. A caller of InsertMessage or
// ClearMessage calls it after its transaction commits.
func (s *Service) PublishChange(change Change) {
	s.changeListener(change)
	if change.deletedDealID != nil {
		s.hub.PublishResourceChanged(realtime.ResourceDeal, *change.deletedDealID, change.RecipientIDs...)
	}
	s.notifications.Notify(change.notification)
}
