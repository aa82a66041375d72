package httpapi

import (
	"context"

	"covestly/internal/deal"
	"covestly/internal/money"
	"covestly/internal/openapi"
	"covestly/internal/search"
	"covestly/internal/signedurl"
)

// ListDeals implements GET /deals.
func (s *Server) ListDeals(ctx context.Context, request openapi.ListDealsRequestObject) (openapi.ListDealsResponseObject, error) {
	params := request.Params
	page, err := s.Deals.List(ctx, getUserID(ctx), deal.FeedRequest{
		Query:    search.ParseQuery(fromOptional(params.Query)),
		Category: string(fromOptional(params.Category)),
		GroupID:  fromOptional(params.GroupID),
		Filter:   deal.Filter(fromOptional(params.Filter)),
		Today:    fromOptional(params.Today),
		Page:     toPageRequest(params.Cursor, params.Limit),
	})
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(view deal.View) openapi.Deal { return s.toDeal(ctx, view) })
	return openapi.ListDeals200JSONResponse{Items: items, NextCursor: toOptional(page.NextCursor)}, nil
}

// CreateDeal implements POST /deals.
func (s *Server) CreateDeal(ctx context.Context, request openapi.CreateDealRequestObject) (openapi.CreateDealResponseObject, error) {
	body := request.Body
	view, err := s.Deals.Create(ctx, getUserID(ctx), deal.Draft{ID: fromOptional(body.ID), GroupID: body.GroupID, Terms: toDealTerms(body)})
	if err != nil {
		return nil, err
	}
	return openapi.CreateDeal201JSONResponse(s.toDeal(ctx, view)), nil
}

// GetDeal implements GET /deals/{id}.
func (s *Server) GetDeal(ctx context.Context, request openapi.GetDealRequestObject) (openapi.GetDealResponseObject, error) {
	view, err := s.Deals.Get(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDeal200JSONResponse(s.toDeal(ctx, view)), nil
}

// UpdateDeal implements PUT /deals/{id}.
func (s *Server) UpdateDeal(ctx context.Context, request openapi.UpdateDealRequestObject) (openapi.UpdateDealResponseObject, error) {
	view, err := s.Deals.Update(ctx, getUserID(ctx), request.ID, toDealTerms(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateDeal200JSONResponse(s.toDeal(ctx, view)), nil
}

// CloseDeal implements POST /deals/{id}/close.
func (s *Server) CloseDeal(ctx context.Context, request openapi.CloseDealRequestObject) (openapi.CloseDealResponseObject, error) {
	view, err := s.Deals.Close(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.CloseDeal200JSONResponse(s.toDeal(ctx, view)), nil
}

// DeleteDeal implements DELETE /deals/{id}.
func (s *Server) DeleteDeal(ctx context.Context, request openapi.DeleteDealRequestObject) (openapi.DeleteDealResponseObject, error) {
	return openapi.DeleteDeal204Response{}, s.Deals.Delete(ctx, getUserID(ctx), request.ID)
}

// AddDealInterest implements PUT /deals/{id}/interest.
func (s *Server) AddDealInterest(ctx context.Context, request openapi.AddDealInterestRequestObject) (openapi.AddDealInterestResponseObject, error) {
	view, err := s.Deals.AddInterest(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.AddDealInterest200JSONResponse(s.toDeal(ctx, view)), nil
}

// RemoveDealInterest implements DELETE /deals/{id}/interest.
func (s *Server) RemoveDealInterest(ctx context.Context, request openapi.RemoveDealInterestRequestObject) (openapi.RemoveDealInterestResponseObject, error) {
	view, err := s.Deals.RemoveInterest(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.RemoveDealInterest200JSONResponse(s.toDeal(ctx, view)), nil
}

// ListDealInterests implements GET /deals/{id}/interests.
func (s *Server) ListDealInterests(ctx context.Context, request openapi.ListDealInterestsRequestObject) (openapi.ListDealInterestsResponseObject, error) {
	page, err := s.Deals.ListInterests(ctx, getUserID(ctx), request.ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(interest deal.Interest) openapi.DealInterest {
		return openapi.DealInterest{User: s.toUserSummary(interest.User), CreatedAt: interest.CreatedAt}
	})
	return openapi.ListDealInterests200JSONResponse{Items: items, NextCursor: toOptional(page.NextCursor)}, nil
}

// GetDealAttachmentURL implements GET /deals/{id}/attachment-url.
func (s *Server) GetDealAttachmentURL(ctx context.Context, request openapi.GetDealAttachmentURLRequestObject) (openapi.GetDealAttachmentURLResponseObject, error) {
	signed, err := s.Deals.SignAttachment(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetDealAttachmentURL200JSONResponse{URL: signed.Path, ExpiresAt: signed.ExpiresAt}, nil
}

// DownloadDealAttachment implements GET /deals/{id}/attachment/{viewerId}.
func (s *Server) DownloadDealAttachment(ctx context.Context, request openapi.DownloadDealAttachmentRequestObject) (openapi.DownloadDealAttachmentResponseObject, error) {
	grant := signedurl.Grant{ExpiresUnixSeconds: request.Params.Expires, Signature: request.Params.Signature}
	attachment, err := s.Deals.OpenAttachment(ctx, request.ViewerID, request.ID, grant)
	if err != nil {
		return nil, err
	}
	return openapi.DownloadDealAttachment200ApplicationPdfResponse{
		Body:          attachment.Content,
		ContentLength: attachment.SizeBytes,
		Headers:       openapi.DownloadDealAttachment200ResponseHeaders{ContentDisposition: "attachment"},
	}, nil
}

func toDealTerms(body *openapi.DealRequest) deal.Terms {
	return deal.Terms{
		Title:               body.Title,
		Sponsor:             body.Sponsor,
		Category:            string(body.Category),
		Summary:             body.Summary,
		Relation:            string(body.Relation),
		MinimumAmount:       money.Amount(fromOptional(body.MinimumAmount)),
		Currency:            money.Currency(fromOptional(body.Currency)),
		TargetReturnPercent: fromOptional(body.TargetReturnPercent),
		ClosingDate:         fromOptional(body.ClosingDate),
		Link:                fromOptional(body.Link),
		AttachmentKey:       fromOptional(body.AttachmentKey),
		AttachmentName:      fromOptional(body.AttachmentName),
	}
}

func (s *Server) toDeal(ctx context.Context, view deal.View) openapi.Deal {
	response := openapi.Deal{
		ID:                  view.ID,
		Poster:              s.toUserSummary(view.GetPoster()),
		Title:               view.Title,
		Sponsor:             view.Sponsor,
		Category:            openapi.DealCategory(view.Category),
		Summary:             view.Summary,
		Relation:            openapi.DealRelation(view.Relation),
		MinimumAmount:       toOptional(string(view.MinimumAmount)),
		Currency:            toOptional(string(view.Currency)),
		TargetReturnPercent: toOptional(view.TargetReturnPercent),
		ClosingDate:         toOptional(view.ClosingDate),
		Link:                toOptional(view.Link),
		InterestCount:       view.InterestCount,
		IsInterested:        view.IsInterested,
		CanEdit:             view.CheckEditable(getUserID(ctx)) == nil,
		CreatedAt:           view.CreatedAt,
		EditedAt:            view.EditedAt,
		ClosedAt:            view.ClosedAt,
	}
	if view.GroupID != nil {
		response.Group = &openapi.DealGroup{ID: *view.GroupID, Name: view.GroupName}
	}
	if view.AttachmentKey != "" {
		response.Attachment = &openapi.DealAttachment{Key: view.AttachmentKey, Name: view.AttachmentName, SizeBytes: view.AttachmentSizeBytes}
	}
	return response
}
