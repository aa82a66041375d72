package connection

import (
	"context"

	"gorm.io/gorm"
)

const (
	suggestionCount = 10
	// suggestionSampleSize bounds each step of the candidate query, so that its
	// cost depends neither on the number of members nor on their connections.
	suggestionSampleSize = 25
)

// suggestionQuery scores candidates: 2 for each mutual connection, 1 for each
// shared interest. The newest members, scored 0, give a member who has neither
// someone to find. Ids increase with time, so descending order samples the newest.
const suggestionQuery = `
WITH sampled_peers AS (
	SELECT peer_id FROM connection_edges WHERE user_id = @viewerID ORDER BY peer_id DESC LIMIT @sampleSize
), candidates (id, score) AS (
	SELECT edges.peer_id, 2
	FROM sampled_peers CROSS JOIN connection_edges AS edges ON edges.user_id = sampled_peers.peer_id
	WHERE edges.peer_id IN (
		SELECT peer_id FROM connection_edges WHERE user_id = sampled_peers.peer_id ORDER BY peer_id DESC LIMIT @sampleSize
	)
	UNION ALL
	SELECT theirs.user_id, 1
	FROM user_interest_tags AS mine CROSS JOIN user_interest_tags AS theirs ON theirs.tag = mine.tag
	WHERE mine.user_id = @viewerID AND theirs.user_id IN (
		SELECT user_id FROM user_interest_tags WHERE tag = mine.tag ORDER BY user_id DESC LIMIT @sampleSize
	)
	UNION ALL
	SELECT id, 0 FROM (SELECT id FROM users ORDER BY id DESC LIMIT @sampleSize )
)
SELECT id FROM candidates
GROUP BY id
HAVING NOT EXISTS (SELECT 1 FROM connections WHERE requester_id = @viewerID AND addressee_id = candidates.id)
	AND id NOT IN (SELECT requester_id FROM connections WHERE addressee_id = @viewerID AND status IN ('pending', 'declined'))
	AND NOT EXISTS (SELECT 1 FROM connection_edges WHERE user_id = @viewerID AND peer_id = candidates.id)
ORDER BY SUM(score) DESC, id DESC
LIMIT @sampleSize`

// SuggestMembers returns members with whom viewerID has no connection, request
// or block, ranked by mutual connections and shared interests.
func (s *Service) SuggestMembers(ctx context.Context, viewerID string) (members []Member, err error) {
	err = s.db.ReadSnapshot(ctx, func(tx *gorm.DB) error {
		var candidateIDs []string
		arguments := map[string]any{"viewerID": viewerID, "sampleSize": suggestionSampleSize}
		if err := tx.Raw(suggestionQuery, arguments).Scan(&candidateIDs).Error; err != nil {
			return err
		}
		visibleIDs, err := removeHiddenIDs(tx, viewerID, candidateIDs)
		if err != nil {
			return err
		}
		members, err = s.loadMembers(tx, viewerID, visibleIDs[:min(len(visibleIDs), suggestionCount)])
		return err
	})
	return members, err
}
