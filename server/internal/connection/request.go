package connection

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"covestly/internal/apperror"
	"covestly/internal/database"
	"covestly/internal/notification"
	"covestly/internal/push"
	"covestly/internal/user"
)

// transition is the result of a write to a connection.
type transition struct {
	connection Connection
	isChanged  bool
}

// Request asks addresseeID to connect, and reports whether that created a
// request. It accepts a pending request in the other direction, and changes
// nothing when repeated. It returns ErrDeclinedRecently or an error of CheckContactable.
func (s *Service) Request(ctx context.Context, requesterID, addresseeID string) (view View, isCreated bool, err error) {
	if requesterID == addresseeID {
		return View{}, false, apperror.NewFieldError("addresseeId", apperror.FieldInvalid, "addresseeId must not be the caller's id")
	}
	view, err = s.applyTransition(ctx, requesterID, func(tx *gorm.DB) (transition, error) {
		result, err := s.writeRequest(tx, requesterID, addresseeID)
		isCreated = result.isChanged && result.connection.Status == StatusPending
		return result, err
	})
	return view, isCreated, err
}

func (s *Service) writeRequest(tx *gorm.DB, requesterID, addresseeID string) (transition, error) {
	if err := CheckContactable(tx, requesterID, addresseeID); err != nil {
		return transition{}, err
	}
	existing, err := database.FindOne[Connection](selectBetween(tx, requesterID, addresseeID))
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return s.insertRequest(tx, requesterID, addresseeID)
	case err != nil:
		return transition{}, err
	case existing.isInCooldown(requesterID, s.clock.Now()):
		return transition{}, ErrDeclinedRecently.WithRetryAt(existing.getCooldownEnd())
	case existing.Status == StatusDeclined:
		if err := tx.Delete(&existing).Error; err != nil {
			return transition{}, err
		}
		return s.insertRequest(tx, requesterID, addresseeID)
	case existing.Status == StatusPending && existing.AddresseeID == requesterID:
		return updateStatus(tx, existing, StatusAccepted)
	default:
		return transition{connection: existing}, nil
	}
}

func (s *Service) insertRequest(tx *gorm.DB, requesterID, addresseeID string) (transition, error) {
	if err := s.requestLimiter.Allow(requesterID); err != nil {
		return transition{}, err
	}
	request := Connection{ID: database.NewID(), RequesterID: requesterID, AddresseeID: addresseeID, Status: StatusPending}
	err := tx.Create(&request).Error
	return transition{connection: request, isChanged: true}, err
}

func updateStatus(tx *gorm.DB, connection Connection, status Status) (transition, error) {
	err := tx.Model(&connection).Update("status", status).Error
	return transition{connection: connection, isChanged: true}, err
}

// Accept accepts a request sent to userID. It returns ErrRequestNotPending for a declined one.
func (s *Service) Accept(ctx context.Context, userID, connectionID string) (View, error) {
	return s.answerRequest(ctx, userID, connectionID, StatusAccepted)
}

// Decline declines a request sent to userID. It returns ErrRequestNotPending for an accepted one.
func (s *Service) Decline(ctx context.Context, userID, connectionID string) (View, error) {
	return s.answerRequest(ctx, userID, connectionID, StatusDeclined)
}

func (s *Service) answerRequest(ctx context.Context, userID, connectionID string, answer Status) (View, error) {
	return s.applyTransition(ctx, userID, func(tx *gorm.DB) (transition, error) {
		request, err := findOwnConnection(tx, userID, connectionID)
		switch {
		case err != nil:
			return transition{}, err
		case request.AddresseeID != userID:
			return transition{}, apperror.ErrForbidden.WithMessage("only the addressee can answer request %s", connectionID)
		case request.Status == answer:
			return transition{connection: request}, nil
		case request.Status != StatusPending:
			return transition{}, ErrRequestNotPending
		default:
			return updateStatus(tx, request, answer)
		}
	})
}

// Remove ends a connection of userID or withdraws their request. A declined
// request cannot be removed, because its row enforces the cooldown.
func (s *Service) Remove(ctx context.Context, userID, connectionID string) error {
	var peerID string
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		connection, err := findOwnConnection(tx, userID, connectionID)
		switch {
		case err != nil:
			return err
		case connection.Status == StatusDeclined:
			return ErrRequestNotPending
		case connection.Status == StatusPending && connection.RequesterID != userID:
			return apperror.ErrForbidden.WithMessage("only the requester can withdraw request %s", connectionID)
		}
		peerID = connection.getPeerID(userID)
		return tx.Delete(&connection).Error
	})
	if err != nil {
		return err
	}
	s.publishChange(userID, peerID)
	return nil
}

func findOwnConnection(tx *gorm.DB, userID, connectionID string) (Connection, error) {
	return database.FindOne[Connection](tx.Where("id = ? AND ? IN (requester_id, addressee_id)", connectionID, userID))
}

// applyTransition runs write in a transaction, and after the commit tells both members of a change.
func (s *Service) applyTransition(ctx context.Context, actorID string, write func(*gorm.DB) (transition, error)) (View, error) {
	var result transition
	var views []View
	var actor user.Summary
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if result, err = write(tx); err != nil {
			return err
		}
		if actor, err = database.FindOne[user.Summary](tx.Where("id = ?", actorID)); err != nil {
			return err
		}
		views, err = s.loadViews(tx, actorID, []Connection{result.connection})
		return err
	})
	if err != nil {
		return View{}, err
	}
	if result.isChanged {
		s.publishChange(actorID, result.connection.getPeerID(actorID))
		s.notifyPeer(actor, result.connection)
	}
	return views[0], nil
}

func (s *Service) notifyPeer(actor user.Summary, connection Connection) {
	var payload push.Payload
	switch connection.Status {
	case StatusPending:
		payload = push.Payload{
			Title: "Connection request", Body: actor.DisplayName + " wants to connect with you.",
			Target: push.TargetInvitations,
		}
	case StatusAccepted:
		payload = push.Payload{
			Title: "New connection", Body: actor.DisplayName + " accepted your request.",
			Target: push.TargetUser, TargetID: actor.ID,
		}
	case StatusDeclined:
		return
	}
	s.notifications.Notify(notification.Notification{
		RecipientIDs: []string{connection.getPeerID(actor.ID)},
		Category:     notification.CategoryRequests,
		Payload:      payload,
	})
}
