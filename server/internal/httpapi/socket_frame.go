package httpapi

import (
	"encoding/json"

	"covestly/internal/apperror"
	"covestly/internal/openapi"
	"covestly/internal/validation"
)

// pingRequest is the decoded form of a ping frame, which has no data.
type pingRequest struct{}

// decodeClientFrame returns the validated data of a frame: an *openapi.SocketAuthRequest,
// *openapi.SendMessageRequest, *openapi.MarkReadRequest, *openapi.ReportTypingRequest or
// pingRequest. Its error is always a validation error.
func decodeClientFrame(validator *validation.Validator, frame []byte) (any, error) {
	var envelope struct {
		Type string          `json:"type"`
		Data json.RawMessage `json:"data"`
	}
	if err := json.Unmarshal(frame, &envelope); err != nil {
		return nil, apperror.ErrValidation.WithMessage("a frame must be a JSON object with a string type and data")
	}
	var schemaName string
	var request any
	switch envelope.Type {
	case "auth":
		schemaName, request = "SocketAuthRequest", &openapi.SocketAuthRequest{}
	case "message.send":
		schemaName, request = "SendMessageRequest", &openapi.SendMessageRequest{}
	case "read":
		schemaName, request = "MarkReadRequest", &openapi.MarkReadRequest{}
	case "typing":
		schemaName, request = "ReportTypingRequest", &openapi.ReportTypingRequest{}
	case "ping":
		return pingRequest{}, nil
	default:
		return nil, apperror.ErrValidation.WithMessage(
			"type must be auth, message.send, read, typing or ping, got %.40q", envelope.Type)
	}
	if err := validator.DecodeJSON(schemaName, envelope.Data, request); err != nil {
		return nil, err
	}
	return request, nil
}

// findClientID returns the clientId of a frame, valid or not, or "" when it has none.
func findClientID(frame []byte) string {
	var envelope struct {
		Data struct {
			ClientID string `json:"clientId"`
		} `json:"data"`
	}
	if json.Unmarshal(frame, &envelope) != nil {
		return ""
	}
	return envelope.Data.ClientID
}
