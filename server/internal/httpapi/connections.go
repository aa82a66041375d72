package httpapi

import (
	"context"

	"covestly/internal/connection"
	"covestly/internal/database"
	"covestly/internal/openapi"
	"covestly/internal/search"
)

// ListConnections implements GET /connections.
func (s *Server) ListConnections(ctx context.Context, request openapi.ListConnectionsRequestObject) (openapi.ListConnectionsResponseObject, error) {
	params := request.Params
	query := search.ParseQuery(fromOptional(params.Query))
	page, err := s.Connections.List(ctx, getUserID(ctx), query, toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListConnections200JSONResponse(s.toConnectionPage(page)), nil
}

// ListConnectionRequests implements GET /connections/requests.
func (s *Server) ListConnectionRequests(ctx context.Context, request openapi.ListConnectionRequestsRequestObject) (openapi.ListConnectionRequestsResponseObject, error) {
	params := request.Params
	page, err := s.Connections.ListRequests(ctx, getUserID(ctx), connection.Direction(params.Direction), toPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListConnectionRequests200JSONResponse(s.toConnectionPage(page)), nil
}

// RequestConnection implements POST /connections.
func (s *Server) RequestConnection(ctx context.Context, request openapi.RequestConnectionRequestObject) (openapi.RequestConnectionResponseObject, error) {
	view, isCreated, err := s.Connections.Request(ctx, getUserID(ctx), request.Body.AddresseeID)
	if err != nil {
		return nil, err
	}
	if isCreated {
		return openapi.RequestConnection201JSONResponse(s.toConnection(view)), nil
	}
	return openapi.RequestConnection200JSONResponse(s.toConnection(view)), nil
}

// AcceptConnection implements POST /connections/{id}/accept.
func (s *Server) AcceptConnection(ctx context.Context, request openapi.AcceptConnectionRequestObject) (openapi.AcceptConnectionResponseObject, error) {
	view, err := s.Connections.Accept(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptConnection200JSONResponse(s.toConnection(view)), nil
}

// DeclineConnection implements POST /connections/{id}/decline.
func (s *Server) DeclineConnection(ctx context.Context, request openapi.DeclineConnectionRequestObject) (openapi.DeclineConnectionResponseObject, error) {
	view, err := s.Connections.Decline(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.DeclineConnection200JSONResponse(s.toConnection(view)), nil
}

// RemoveConnection implements DELETE /connections/{id}.
func (s *Server) RemoveConnection(ctx context.Context, request openapi.RemoveConnectionRequestObject) (openapi.RemoveConnectionResponseObject, error) {
	return openapi.RemoveConnection204Response{}, s.Connections.Remove(ctx, getUserID(ctx), request.ID)
}

func (s *Server) toConnectionPage(page database.Page[connection.View]) openapi.ConnectionPage {
	return openapi.ConnectionPage{Items: mapSlice(page.Items, s.toConnection), NextCursor: toOptional(page.NextCursor)}
}

func (s *Server) toConnection(view connection.View) openapi.Connection {
	return openapi.Connection{
		ID:          view.ID,
		RequesterID: view.RequesterID,
		AddresseeID: view.AddresseeID,
		Status:      openapi.ConnectionStatus(view.Status),
		Peer:        s.toMember(view.Peer),
		CreatedAt:   view.CreatedAt,
		UpdatedAt:   view.UpdatedAt,
	}
}
