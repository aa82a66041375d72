package fakemodel

import (
	"encoding/json"
	"net/http"

	"github.com/sashabaranov/go-openai"

	"covestly/internal/llm"
)

type completionRequest struct {
	Messages       []openai.ChatCompletionMessage `json:"messages"`
	ResponseFormat struct {
		JSONSchema struct {
			Name string `json:"name"`
		} `json:"json_schema"`
	} `json:"response_format"`
}

// ServeHTTP answers the requests of llm.Client in the Chat Completions protocol. It ignores images.
func (m *Model) ServeHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	var request completionRequest
	if err := json.NewDecoder(httpRequest.Body).Decode(&request); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	content, err := m.GenerateJSON(httpRequest.Context(), llm.Request{
		OutputName: request.ResponseFormat.JSONSchema.Name,
		Input:      []byte(request.Messages[len(request.Messages)-1].MultiContent[0].Text),
	})
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	// Encoding fails only when the client has disconnected.
	_ = json.NewEncoder(writer).Encode(openai.ChatCompletionResponse{Choices: []openai.ChatCompletionChoice{{
		Message:      openai.ChatCompletionMessage{Role: openai.ChatMessageRoleAssistant, Content: content},
		FinishReason: openai.FinishReasonStop,
	}}})
}
