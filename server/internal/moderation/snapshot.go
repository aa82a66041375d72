package moderation

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"covestly/internal/apperror"
	"covestly/internal/chat"
	"covestly/internal/database"
)

// Field is one labeled text of a report's copy.
type Field struct {
	Name  string `json:"name"`
	Value string `json:"value"`
}

type snapshot struct {
	authorID      string
	isModelOutput bool
	fields        []Field
	fileKeys      []string
}

// takeSnapshot reads a target through its own feature, whose rules decide what reporterID can see.
func (s *Service) takeSnapshot(ctx context.Context, reporterID string, target Target) (snapshot, error) {
	switch target.TargetType {
	case TargetMember:
		return s.copyProfile(ctx, reporterID, target.TargetID)
	case TargetMessage:
		return s.copyMessage(ctx, reporterID, target.TargetID)
	case TargetGroup:
		return s.copyGroup(ctx, reporterID, target.TargetID)
	case TargetDeal:
		return s.copyDeal(ctx, reporterID, target.TargetID)
	case TargetPlan:
		return s.copyPlan(database.WithOwner(ctx, reporterID), target.TargetID)
	case TargetValuation:
		return s.copyValuation(database.WithOwner(ctx, reporterID), target.TargetID)
	default:
		return snapshot{}, apperror.NewFieldError("targetType", apperror.FieldInvalid, "targetType %q cannot be reported", target.TargetType)
	}
}

func (s *Service) copyProfile(ctx context.Context, reporterID, userID string) (snapshot, error) {
	profile, err := s.dependencies.Connections.GetProfile(ctx, reporterID, userID)
	if err != nil {
		return snapshot{}, err
	}
	return snapshot{authorID: userID, fileKeys: toKeys(profile.User.PhotoKey), fields: []Field{
		{"Name", profile.User.DisplayName},
		{"Handle", profile.User.Handle},
		{"About me", profile.AboutMe},
		{"Interests", strings.Join(profile.Interests, ", ")},
	}}, nil
}

func (s *Service) copyMessage(ctx context.Context, reporterID, messageID string) (snapshot, error) {
	location, err := database.FindOne[chat.Message](s.db.Read(ctx).Select("conversation_id").Where("id = ?", messageID))
	if err != nil {
		return snapshot{}, err
	}
	message, err := s.dependencies.Chat.GetMessage(ctx, reporterID, location.ConversationID, messageID)
	switch {
	case err != nil:
		return snapshot{}, err
	case message.IsDeleted:
		return snapshot{}, apperror.ErrNotFound
	case message.DealID != nil:
		return s.copyDeal(ctx, reporterID, *message.DealID)
	}
	return snapshot{authorID: *message.SenderID, fileKeys: toKeys(message.ImageKey), fields: []Field{
		{"Sent", message.SentAt.Format(time.RFC3339)},
		{"Text", message.Text},
	}}, nil
}

func (s *Service) copyGroup(ctx context.Context, reporterID, groupID string) (snapshot, error) {
	view, err := s.dependencies.Groups.Get(ctx, reporterID, groupID)
	if err != nil {
		return snapshot{}, err
	}
	return snapshot{authorID: view.OwnerID, fileKeys: toKeys(view.PhotoKey), fields: []Field{
		{"Name", view.Name},
		{"Description", view.Description},
		{"Visibility", string(view.Visibility)},
		{"Members", strconv.Itoa(view.MemberCount)},
	}}, nil
}

func (s *Service) copyDeal(ctx context.Context, reporterID, dealID string) (snapshot, error) {
	view, err := s.dependencies.Deals.Get(ctx, reporterID, dealID)
	if err != nil {
		return snapshot{}, err
	}
	fields := []Field{
		{"Title", view.Title},
		{"Sponsor", view.Sponsor},
		{"Category", view.Category},
		{"Relation", view.Relation},
		{"Summary", view.Summary},
		{"Minimum", string(view.MinimumAmount)},
		{"Currency", string(view.Currency)},
		{"Closing date", view.ClosingDate},
		{"Link", view.Link},
		{"Attachment", view.AttachmentName},
	}
	if view.TargetReturnPercent != 0 {
		fields = append(fields, Field{"Target return", fmt.Sprintf("%g%%", view.TargetReturnPercent)})
	}
	return snapshot{authorID: view.PosterID, fileKeys: []string{view.AttachmentKey}, fields: fields}, nil
}

// copyPlan leaves out the member's balances, which the operator does not need.
func (s *Service) copyPlan(ctx context.Context, planID string) (snapshot, error) {
	record, err := s.dependencies.Plans.Get(ctx, planID)
	if err != nil {
		return snapshot{}, err
	}
	fields := []Field{
		{"Title", record.Title},
		{"Scenario", record.Scenario},
		{"Goals", strings.Join(record.Goals, "\n")},
		{"Summary", record.Summary},
		{"Assumptions", strings.Join(record.Assumptions, "\n")},
	}
	for index, step := range record.Steps {
		fields = append(fields, Field{fmt.Sprintf("Step %d", index+1), step.Title + "\n" + step.Detail})
	}
	return snapshot{authorID: record.OwnerID, isModelOutput: true, fields: fields}, nil
}

func (s *Service) copyValuation(ctx context.Context, valuationID string) (snapshot, error) {
	record, err := s.dependencies.Valuations.Get(ctx, valuationID)
	if err != nil {
		return snapshot{}, err
	}
	return snapshot{authorID: record.OwnerID, isModelOutput: true, fileKeys: record.PhotoKeys, fields: []Field{
		{"Title", record.Title},
		{"Category", record.Category},
		{"Description", record.Description},
		{"Currency", string(record.Currency)},
		{"Low", string(record.Low)},
		{"Mid", string(record.Mid)},
		{"High", string(record.High)},
		{"Confidence", record.Confidence},
		{"Reasoning", record.Reasoning},
	}}, nil
}

func toKeys(key *string) []string {
	if key == nil {
		return nil
	}
	return []string{*key}
}

func removeEmptyFields(fields []Field) []Field {
	return slices.DeleteFunc(fields, func(field Field) bool { return field.Value == "" })
}
