package connection

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"covestly/internal/database"
	"covestly/internal/search"
	"covestly/internal/user"
)

// View is a Connection with the member at its other end.
type View struct {
	Connection
	Peer Member
}

// Direction selects the requests that a member received or sent.
type Direction string

// The directions of a request.
const (
	DirectionIncoming Direction = "incoming"
	DirectionOutgoing Direction = "outgoing"
)

type sortedEdge struct {
	PeerID  string
	SortKey string
}

// List returns the accepted connections of userID that match query, by name.
func (s *Service) List(ctx context.Context, userID string, query search.Query, request database.PageRequest) (page database.Page[View], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		edges, err := database.Paginate(selectSortedEdges(tx, userID, query), request, database.Keyset[sortedEdge]{
			Columns:   []string{"sort_key", "peer_id"},
			GetValues: func(edge sortedEdge) []any { return []any{edge.SortKey, edge.PeerID} },
		})
		if err != nil {
			return err
		}
		peerIDs := make([]string, len(edges.Items))
		for index, edge := range edges.Items {
			peerIDs[index] = edge.PeerID
		}
		var connections []Connection
		if err := selectBetween(tx, userID, peerIDs...).Find(&connections).Error; err != nil {
			return err
		}
		slices.SortFunc(connections, func(left, right Connection) int {
			return slices.Index(peerIDs, left.getPeerID(userID)) - slices.Index(peerIDs, right.getPeerID(userID))
		})
		page.NextCursor = edges.NextCursor
		page.Items, err = s.loadViews(tx, userID, connections)
		return err
	})
	return page, err
}

// selectSortedEdges selects peer_id and sort_key of the connections of userID that match query.
func selectSortedEdges(tx *gorm.DB, userID string, query search.Query) *gorm.DB {
	return tx.Table("connection_edges AS edges").
		Select("peer_id, sort_key").
		Joins("CROSS JOIN user_sort_keys ON user_sort_keys.user_id = edges.peer_id").
		Where("edges.user_id = ?", userID).
		Scopes(search.UserIndex.MatchRecord("edges.peer_id", query), user.ExcludeSuspended("edges.peer_id"))
}

// ListRequests returns the pending requests of userID in one direction, newest first.
func (s *Service) ListRequests(ctx context.Context, userID string, direction Direction, request database.PageRequest) (page database.Page[View], err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		requests, err := database.Paginate(selectRequests(tx, userID, direction), request, database.Keyset[Connection]{
			Columns:    []string{"created_at", "id"},
			Descending: true,
			GetValues:  func(connection Connection) []any { return []any{connection.CreatedAt, connection.ID} },
		})
		if err != nil {
			return err
		}
		page.NextCursor = requests.NextCursor
		page.Items, err = s.loadViews(tx, userID, requests.Items)
		return err
	})
	return page, err
}

// CountIncomingRequests returns the number of requests that await the answer of userID.
func (s *Service) CountIncomingRequests(ctx context.Context, userID string) (int, error) {
	var requestCount int64
	err := selectRequests(s.db.Read(ctx), userID, DirectionIncoming).Count(&requestCount).Error
	return int(requestCount), err
}

func selectRequests(tx *gorm.DB, userID string, direction Direction) *gorm.DB {
	pending := tx.Model(&Connection{}).Where("status = ?", StatusPending)
	if direction == DirectionOutgoing {
		return pending.Where("requester_id = ?", userID).Scopes(user.ExcludeSuspended("addressee_id"))
	}
	return pending.Where("addressee_id = ?", userID).Scopes(user.ExcludeSuspended("requester_id"))
}

func (s *Service) loadViews(tx *gorm.DB, viewerID string, connections []Connection) ([]View, error) {
	peerIDs := make([]string, len(connections))
	for index, connection := range connections {
		peerIDs[index] = connection.getPeerID(viewerID)
	}
	peers, err := s.loadMembers(tx, viewerID, peerIDs)
	if err != nil {
		return nil, err
	}
	views := make([]View, len(connections))
	for index, connection := range connections {
		views[index] = View{Connection: connection, Peer: peers[index]}
	}
	return views, nil
}
